import { RADIUS, READABLE_WIDTH } from '@/constants/Layout';

/** The weights look like one panel, whether folded down or open. */
export const panelLook = (colors) => ({
  ...READABLE_WIDTH,
  backgroundColor: colors.surface,
  borderColor: colors.outlineVariant,
  borderTopWidth: 1,
  borderTopLeftRadius: RADIUS.sheet,
  borderTopRightRadius: RADIUS.sheet,
  boxShadow: '0 -4px 10px rgba(0, 0, 0, 0.08)',
});

/** A ref. Opening or folding the panel removes the button that had the keyboard's focus. */
export function takeFocus(button) {
  button?.focus({ preventScroll: true });
}
