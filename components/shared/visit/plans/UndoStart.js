import { StyleSheet } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { canUndoStart } from '@/core/visits/moves';
import { useCanEdit } from '@/hooks/account/useUser';
import { undoStart } from '@/stores/actions/visits';
import { useRecords } from '@/stores/records';

/** For a plan that has been started and has nothing in it yet. */
export default function UndoStart({ visit }) {
  const isOffered = useRecords(({ records }) => canUndoStart(records, visit));
  if (!useCanEdit() || !isOffered) return null;
  return (
    <Button
      mode="text"
      compact
      icon="undo"
      onPress={() => undoStart(visit)}
      style={styles.button}
    >
      Started by mistake? Undo
    </Button>
  );
}

const styles = StyleSheet.create({ button: { marginBottom: SPACE.gap } });
