import { View } from 'react-native';
import ChoiceRows from '@/components/ui/controls/ChoiceRows';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { INTERESTS } from '@/core/interest';
import { useInterest } from '@/hooks/colleges/useInterest';
import { refile } from '@/stores/actions/list';

/** Saves, refiles or removes `college`, and is open while there is one. Its children are more actions. */
export default function FilingSheet({ college, onClose, children }) {
  const [status] = useInterest(college?.id);

  function file(next) {
    onClose();
    refile(college, next);
  }

  return (
    <Sheet visible={Boolean(college)} title={college?.name} onClose={onClose}>
      {children}
      <View>
        <ChoiceRows
          label="Interest"
          options={INTERESTS}
          value={status}
          onChange={file}
        />
        {status && (
          <Row
            destructive
            icon="delete-outline"
            title="Remove from list"
            trailing={null}
            onPress={() => file(null)}
          />
        )}
      </View>
    </Sheet>
  );
}
