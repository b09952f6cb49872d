import Text from '@/components/ui/content/Text';
import { describeLeft } from '@/core/limits';
import { useUsesLeft } from '@/hooks/account/useAllowance';

const FEW = 3;

/** A quiet line that appears as a free limit draws near. */
export default function UsesLeft({ limit, style }) {
  const left = useUsesLeft(limit);
  if (left > FEW) return null;
  return (
    <Text variant="bodySmall" tone="muted" style={style}>
      {describeLeft(limit, left)}
    </Text>
  );
}
