import { View } from 'react-native';
import { goBack } from '@/components/frame/goBack';
import { openProfile } from '@/components/shared/college/openProfile';
import UndoStart from '@/components/shared/visit/plans/UndoStart';
import Row from '@/components/ui/controls/Row';
import { useCanEdit } from '@/hooks/account/useUser';
import { deleteVisit } from '@/stores/actions/visits';

/** The rows that close a plan or a recap. `children` are further rows. */
export default function VisitLinks({ visit, children }) {
  const canEdit = useCanEdit();
  return (
    <View>
      <UndoStart visit={visit} />
      <Row
        icon="school"
        title="College profile"
        onPress={() => openProfile(visit.collegeId)}
      />
      {children}
      {canEdit && (
        <Row
          icon="delete-outline"
          title="Delete this visit"
          destructive
          trailing={null}
          onPress={() => deleteVisit(visit, goBack)}
        />
      )}
    </View>
  );
}
