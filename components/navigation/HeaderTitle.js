import Text from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useTextScale';

// About as many as fit on one line of a phone's header.
const LONGEST_LARGE_TITLE = 24;

/** A header's words. They step down in size where they would make the header taller. */
export default function HeaderTitle({ children, ...props }) {
  const hasLargeText = useHasLargeText();
  const isSmaller = hasLargeText || children?.length > LONGEST_LARGE_TITLE;
  return (
    <Text
      variant={isSmaller ? 'titleSmall' : 'titleLarge'}
      tone="primary"
      numberOfLines={hasLargeText ? 1 : 2}
      {...props}
    >
      {children}
    </Text>
  );
}
