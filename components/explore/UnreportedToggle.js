import { StyleSheet } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { formatNumber } from '@/core/format';

/** Offers the colleges that a filter drops only because its figure is missing, or rests on few people. */
export default function UnreportedToggle({ search }) {
  const { unreported, filters, changeFilters } = search;
  if (unreported === 0) return null;
  const isIncluded = Boolean(filters.includeUnreported);
  const colleges = `${formatNumber(unreported)} without enough data`;
  return (
    <Button
      mode="text"
      compact
      icon={isIncluded ? 'remove' : 'add'}
      onPress={() => changeFilters({ includeUnreported: !isIncluded })}
      style={styles.toggle}
    >
      {`${isIncluded ? 'Leave out' : 'Include'} ${colleges}`}
    </Button>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -SPACE.gap },
});
