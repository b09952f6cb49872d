import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import { lookOf } from '@/components/shared/visit/entryLooks';
import { useAuthorTone } from '@/components/shared/visit/useAuthorTone';
import Icon from '@/components/ui/content/Icon';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import { RADIUS, SPACE, TARGET } from '@/constants/Layout';
import { DRAFTS } from '@/constants/StoredKeys';
import { entryTimeText } from '@/core/visits/times';
import { useCanEdit, useUser } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCategories } from '@/hooks/records/useCategories';
import { useIsWaitWorthShowing } from '@/hooks/records/useIsWaitWorthShowing';
import { deleteEntry } from '@/stores/actions/entries';
import { useRecords } from '@/stores/records';
import AuthorBadge from './AuthorBadge';

const SYNC_LOOKS = {
  pending: { icon: 'cloud-upload', label: 'Waiting to sync', tone: 'muted' },
  failed: { icon: 'sync-problem', label: 'Could not sync', tone: 'error' },
};

function Mark({ icon, tone, label, variant }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant={variant} tone={tone} style={styles.markLabel}>
        {label}
      </Text>
    </View>
  );
}

function SyncMark({ state }) {
  const showsWait = useIsWaitWorthShowing(state === 'pending');
  if (state === 'pending' && !showsWait) return null;
  return <Mark variant="bodySmall" {...SYNC_LOOKS[state]} />;
}

/** Only its author edits an entry, but the student can delete any in their visit. */
function EntryAction({ entry, onEdit }) {
  const isOwn = useUser()?.id === entry.authorId;
  const canEdit = useCanEdit();
  if (!isOwn && !canEdit) return <View style={styles.margin} />;
  return (
    <IconButton
      icon={isOwn ? 'edit' : 'delete-outline'}
      label={`${isOwn ? 'Edit' : 'Delete'} ${entry.kind}`}
      tone="muted"
      size={20}
      onPress={() => (isOwn ? onEdit(entry.id) : deleteEntry(entry))}
    />
  );
}

export default function EntryCard({ entry, visit, onEdit, onView }) {
  const { colors } = useTheme();
  const { kind, text, category, syncState, authorRole } = entry;
  const tone = useAuthorTone(entry);
  const zone = useCampusZone(visit.collegeId);
  const hasDraft = useRecords(({ kept }) =>
    Boolean(kept[DRAFTS.entry(entry.id)])
  );
  const details = [
    useCategories().byId[category]?.label,
    entryTimeText(entry, visit, zone),
  ];

  return (
    <Card
      testID="entry"
      style={[styles.card, { borderLeftColor: colors[tone] }]}
    >
      <View style={styles.head}>
        <AuthorBadge entry={entry} tone={tone} />
        <View style={styles.marks}>
          <Mark variant="labelMedium" {...lookOf(entry)} />
          {authorRole === 'parent' && (
            <Text aria-hidden variant="labelMedium" tone={tone}>
              {entry.authorName}
            </Text>
          )}
          <Text variant="bodySmall" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <EntryAction entry={entry} onEdit={onEdit} />
      </View>
      <View style={styles.body}>
        {kind === 'photo' && (
          <Tappable aria-label="Open photo" onPress={() => onView(entry.id)}>
            <Photo
              record={entry}
              label={text ?? 'Photo'}
              style={styles.photo}
            />
          </Tappable>
        )}
        {text ? (
          <Text selectable style={kind === 'impression' && styles.impression}>
            {text}
          </Text>
        ) : null}
        {hasDraft && (
          <Mark
            variant="bodySmall"
            icon="edit-note"
            tone="muted"
            label="Edit not saved yet"
          />
        )}
        <OtherVersions type="entry" record={entry} />
        {syncState in SYNC_LOOKS && <SyncMark state={syncState} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingLeft: SPACE.wide, borderLeftWidth: 4 },
  head: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  marks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
    paddingVertical: SPACE.tight,
  },
  mark: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  margin: { width: SPACE.tight },
  markLabel: { flexShrink: 1 },
  body: { gap: 6, paddingRight: SPACE.wide, paddingBottom: SPACE.wide },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.dense },
  impression: { fontStyle: 'italic' },
});
