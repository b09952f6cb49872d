import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { DAILY_LIMIT_IDS, LIMIT_IDS, LIMITS } from '@/core/limits';
import { useUsesLeft } from '@/hooks/account/useAllowance';
import { useCanEdit } from '@/hooks/account/useUser';

function Line({ limit }) {
  const { title, free, isDaily } = LIMITS[limit];
  const left = Math.min(useUsesLeft(limit), free);
  return (
    <View accessible style={styles.line}>
      <Text variant="bodyMedium">{title}</Text>
      <Text variant="labelMedium" tone={left === 0 ? 'onSurface' : 'muted'}>
        {`${left} of ${free} left${isDaily ? ' today' : ''}`}
      </Text>
    </View>
  );
}

/** What is left of each free limit. A parent meets only the daily ones. */
export default function AllowanceTable() {
  const limits = useCanEdit() ? LIMIT_IDS : DAILY_LIMIT_IDS;
  return (
    <Card>
      {limits.map((limit) => (
        <Line key={limit} limit={limit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.gutter,
  },
});
