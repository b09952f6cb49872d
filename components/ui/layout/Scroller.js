import { createContext, use, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '@/constants/Layout';

const RevealContext = createContext(() => {});

/** `reveal(view)` scrolls the Scroller around it until the view's foot shows. */
export const useReveal = () => use(RevealContext);

const edgesOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) =>
      resolve({ top, bottom: top + height })
    )
  );

function distanceToShow(part, window) {
  const below = part.bottom + SPACE.gutter - window.bottom;
  const above = part.top - SPACE.gutter - window.top;
  return below > 0 ? below : Math.max(below, Math.min(above, 0));
}

/** A ScrollView whose fields can ask to be seen. Of several that ask at once, the first is. */
export default function Scroller({ ref, onScroll, ...props }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const asking = useRef([]);
  useImperativeHandle(ref, () => scroller.current, []);

  async function showFirst() {
    const views = asking.current.splice(0);
    const frame = scroller.current?.getNativeScrollRef();
    if (!frame) return;
    const [window, ...parts] = await Promise.all(
      [frame, ...views].map(edgesOf)
    );
    const [first] = parts.sort((a, b) => a.top - b.top);
    const y = offset.current + distanceToShow(first, window);
    scroller.current?.scrollTo({ y, animated: false });
  }

  function reveal(view) {
    if (asking.current.push(view) === 1) requestAnimationFrame(showFirst);
  }

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // Above 16, Android drops events, the last of a scroll included.
        scrollEventThrottle={16}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...props}
      />
    </RevealContext>
  );
}
