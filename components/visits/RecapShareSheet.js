import { useState } from 'react';
import { View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import Card from '@/components/ui/layout/Card';
import Sheet from '@/components/ui/overlays/Sheet';
import { PUBLIC_PART_IDS, recapAsText, recapParts } from '@/core/visits/recap';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { shareText } from '@/lib/device/sharing/shareText';
import { useRecords } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

/** Shows exactly what will be shared. A private part is chosen afresh each time. */
export default function RecapShareSheet({ visit, onClose }) {
  const records = useRecords((state) => state.records);
  const name = useCollegeName(visit.collegeId);
  const timeZone = useCampusZone(visit.collegeId);
  const [partIds, setPartIds] = useState(PUBLIC_PART_IDS);
  const text = recapAsText(records, visit, { name, timeZone }, partIds);

  const choose = (id, isChosen) =>
    setPartIds(
      isChosen ? [...partIds, id] : partIds.filter((other) => other !== id)
    );

  async function share() {
    const outcome = await shareText(text).catch(() => 'failed');
    if (outcome === 'failed')
      return showToast('That couldn’t be shared. Try again.');
    onClose();
    if (outcome === 'copied') showToast('Recap copied. Paste it anywhere.');
  }

  return (
    <Sheet
      visible
      title="Share recap"
      onClose={onClose}
      footer={
        <Button icon="share" onPress={share}>
          Share this text
        </Button>
      }
    >
      <View>
        {recapParts(records, visit).map(({ id, label, isPrivate }) => (
          <SwitchRow
            key={id}
            title={label}
            detail={
              isPrivate
                ? 'Private: left out unless you turn this on'
                : undefined
            }
            value={partIds.includes(id)}
            onChange={(isChosen) => choose(id, isChosen)}
          />
        ))}
      </View>
      <Card>
        <Text variant="labelMedium" tone="muted" heading={3}>
          Preview
        </Text>
        <Text testID="share-preview" variant="bodyMedium" selectable>
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}
