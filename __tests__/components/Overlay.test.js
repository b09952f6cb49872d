import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Text } from 'react-native';
import { Portal } from 'react-native-paper';
import Layer from '@/components/ui/overlays/Layer';
import Overlay from '@/components/ui/overlays/Overlay';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const Layers = ({ names, onClose = () => {} }) => (
  <Portal.Host>
    <Layer>
      <Text>screen</Text>
      {names.map((name) => (
        <Overlay key={name} onClose={() => onClose(name)}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </Layer>
  </Portal.Host>
);

const readable = () => screen.getAllByText(/./).map((t) => t.props.children);

test('a screen reader reaches only the top layer', () => {
  render(<Layers names={['form', 'question']} />);
  expect(readable()).toEqual(['question']);
  screen.rerender(<Layers names={['form']} />);
  expect(readable()).toEqual(['form']);
  screen.rerender(<Layers names={[]} />);
  expect(readable()).toEqual(['screen']);
});

test('it puts away a keyboard that would cover it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  render(<Layers names={['form']} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('Android’s Back closes the top layer, whichever rendered last', () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, back) => {
    listeners.add(back);
    return { remove: () => listeners.delete(back) };
  });
  const closeQuestion = jest.fn();
  const layers = () => (
    <Portal.Host>
      <Overlay onClose={() => {}} />
      <Overlay onClose={closeQuestion} />
    </Portal.Host>
  );
  render(layers());
  screen.rerender(layers());

  act(() => void [...listeners].at(-1)());
  expect(closeQuestion).toHaveBeenCalledTimes(1);
});
