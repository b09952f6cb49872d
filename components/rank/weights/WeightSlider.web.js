import { useEffect, useRef } from 'react';
import { useTheme } from 'react-native-paper';
import { TARGET } from '@/constants/Layout';
import { MAX_WEIGHT } from '@/core/categories';

/** The browser's own slider: the community one has no keyboard control or value here. */
export default function WeightSlider({
  label,
  valueText,
  value,
  onMove,
  onSettle,
}) {
  const { colors, dark } = useTheme();
  const input = useRef(null);
  const valueWhenTouched = useRef(value);

  // React's onChange fires on every step. The DOM's own waits for the release.
  useEffect(() => {
    const slider = input.current;
    const settle = () => onSettle(slider.valueAsNumber);
    slider.addEventListener('change', settle);
    return () => slider.removeEventListener('change', settle);
  }, [onSettle]);

  return (
    <input
      ref={input}
      type="range"
      min={0}
      max={MAX_WEIGHT}
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      onChange={({ target }) => onMove(target.valueAsNumber)}
      onPointerDown={() => {
        valueWhenTouched.current = value;
      }}
      // The thumb jumps to any touch, even one that turns out to be a scroll.
      onPointerCancel={() => onMove(valueWhenTouched.current)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TARGET,
        margin: 0,
        cursor: 'pointer',
        background: 'none',
        accentColor: colors.primary,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
