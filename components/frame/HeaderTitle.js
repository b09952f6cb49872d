import { useWindowDimensions } from 'react-native';
import Text from '@/components/ui/content/Text';
import { READABLE_WIDTH, SPACE, TARGET } from '@/constants/Layout';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';

const BUTTONS_WIDTH = 2 * (TARGET + SPACE.tight);
// A bold letter's usual width, at 100% text.
const LETTER_WIDTH = { titleLarge: 11, titleSmall: 9 };
// The app's own titles are no longer than this, so only names are set small.
const LONGEST_TITLE = 14;
// Two such lines fit the header's least height.
const NAME = { fontSize: 16, largestFontSize: 19, lineHeight: 22 };

/** A header's words. A name too long for one line is set smaller, and wraps. */
export default function HeaderTitle({ style, children, ...props }) {
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const variant = useHasLargeText() ? 'titleSmall' : 'titleLarge';
  const room = Math.min(width, READABLE_WIDTH.maxWidth) - BUTTONS_WIDTH;
  const lettersInLine = room / (LETTER_WIDTH[variant] * scale);
  const wraps = children?.length > Math.max(LONGEST_TITLE, lettersInLine);
  const nameSize = {
    fontSize: Math.min(NAME.fontSize * scale, NAME.largestFontSize),
    lineHeight: NAME.lineHeight,
  };

  return (
    <Text
      variant={wraps ? 'titleSmall' : variant}
      tone="primary"
      allowFontScaling={!wraps}
      style={[wraps && nameSize, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
