import { useState } from 'react';
import { View } from 'react-native';
import { useAddToCompare } from '@/components/compare/useAddToCompare';
import { openScanner } from '@/components/contacts/openScanner';
import PlanVisitSheet from '@/components/shared/visit/plans/PlanVisitSheet';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { planDateText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { planVisit } from '@/stores/actions/visits';
import { requestAllowance } from '@/stores/premium/allowance';
import { showToast } from '@/stores/ui/messages';
import LinkRow from '../blocks/LinkRow';

/** What can be done with a college besides the header's own buttons, the likeliest first. */
export default function ActionsSheet({ college, visible, onClose }) {
  const canEdit = useCanEdit();
  const zone = useCampusZone(college.id);
  const compare = useAddToCompare(college.id);
  const [isPlanning, setIsPlanning] = useState(false);

  async function plan(values) {
    const visitId = await planVisit(college.id, values);
    if (visitId) showToast(`Planned for ${planDateText(values, zone)}`);
    return visitId;
  }

  const actions = [
    canEdit &&
      !college.closed && {
        icon: 'event',
        title: 'Plan Visit',
        onPress: () => setIsPlanning(requestAllowance('visitPlan')),
      },
    { icon: 'compare-arrows', ...compare },
    canEdit && {
      icon: 'document-scanner',
      title: 'Scan Card',
      onPress: () => openScanner(college.id),
    },
  ].filter(Boolean);

  return (
    <>
      <Sheet visible={visible} title={college.name} onClose={onClose}>
        <View>
          {actions.map(({ onPress, ...row }) => (
            <Row
              key={row.icon}
              {...row}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          {college.website ? (
            <LinkRow icon="language" label="Website" url={college.website} />
          ) : null}
        </View>
      </Sheet>
      <PlanVisitSheet
        visible={isPlanning}
        collegeId={college.id}
        onSave={plan}
        onClose={() => setIsPlanning(false)}
      />
    </>
  );
}
