// Swipes, as the native views and the gesture handler report them.
import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

/** Of the pagers that can be seen, the last is the one on top. */
const topPager = () =>
  screen.root
    .findAll(({ type }) => type === 'RNCViewPager')
    .filter((pager) => !isHiddenFromAccessibility(pager))
    .at(-1);

export const canSwipePages = () => topPager().props.scrollEnabled;

/** Whether iOS goes back from the top screen only by a drag from the edge. */
export function goesBackFromEdgeOnly() {
  const isInStack = ({ props }) =>
    props.screenId && 'fullScreenSwipeEnabled' in props;
  const top = screen.UNSAFE_root.findAll(isInStack).at(-1);
  // The native view takes it as a word.
  return top.props.fullScreenSwipeEnabled === 'false';
}

export const swipeToPage = (position) =>
  act(async () =>
    topPager().props.onPageSelected({ nativeEvent: { position } })
  );

/** Drags a swipeable row, and resolves to the function that lets go. */
export async function dragSideways(row, translationX) {
  const isPan = ({ props }) =>
    props.gesture?.handlerName === 'PanGestureHandler';
  const { handlers } = row.findAll(isPan)[0].props.gesture;
  const event = { translationX, velocityX: 0 };
  await act(async () => handlers.onUpdate(event));
  return () => act(async () => handlers.onEnd(event));
}
