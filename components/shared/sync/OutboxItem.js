import { StyleSheet, View } from 'react-native';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import Card from '@/components/ui/layout/Card';
import { RADIUS, SPACE } from '@/constants/Layout';
import { clockText } from '@/core/timeZones';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useLinks } from '@/hooks/family/useLinks';
import { workspace } from '@/stores/records';
import { askToConfirm, reportUnsaved } from '@/stores/ui/messages';

async function discard(item) {
  const agreed = await askToConfirm({
    title: 'Discard this?',
    message: 'It is only on this device, so it will be gone for good.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (agreed) await workspace().outbox.discard(item).catch(reportUnsaved);
}

const retry = (item) => workspace().outbox.retry([item]).catch(reportUnsaved);

export default function OutboxItem({ item }) {
  const college = useCollege(item.collegeId);
  // Named only while the link lasts.
  const link = useLinks().active.find(
    ({ studentId }) => studentId === item.studentId
  );
  const details = [college?.name, clockText(item.at, 'MMM d, p')];
  return (
    <Card>
      <View>
        <Text variant="titleSmall">
          {link ? `${item.label} for ${link.studentName}` : item.label}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {item.photoField && (
        <Photo
          record={{ id: item.subject }}
          label="Photo"
          style={styles.photo}
        />
      )}
      {item.text ? <Text selectable>{item.text}</Text> : null}
      {item.status === 'pending' && item.reason && (
        <Notice>{item.reason}</Notice>
      )}
      {item.status === 'failed' && (
        <>
          <Notice tone="error">{item.reason}</Notice>
          <View style={styles.actions}>
            <Button mode="outlined" compact onPress={() => retry(item)}>
              Retry
            </Button>
            <Button
              mode="text"
              compact
              destructive
              onPress={() => discard(item)}
            >
              Discard
            </Button>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 160, borderRadius: RADIUS.dense },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
