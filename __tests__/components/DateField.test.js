import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import DateField from '@/components/ui/forms/DateField';
import { THEMES } from '@/hooks/screen/useAppTheme';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

beforeEach(() => jest.useFakeTimers());

async function openField(props, shownAs) {
  const onChangeText = jest.fn();
  render(
    <PaperProvider theme={THEMES.light}>
      <DateField label="When" onChangeText={onChangeText} {...props} />
    </PaperProvider>
  );
  expect(screen.getByLabelText('When')).toHaveDisplayValue(shownAs);
  await act(async () => fireEvent.press(screen.getByRole('button')));
  return onChangeText;
}

test('a phone’s calendar gives back the day that it shows', async () => {
  // React Native's stand-in has text at double size, which drops the weekday.
  const onChange = await openField({ value: '2027-03-14' }, 'Mar 14, 2027');
  fireEvent.press(screen.getByText('Save'));
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('a phone’s clock gives back the time that it shows', async () => {
  const onChange = await openField({ mode: 'time', value: '14:05' }, '2:05 PM');
  fireEvent.press(screen.getByText('Ok'));
  expect(onChange).toHaveBeenCalledWith('14:05');
});
