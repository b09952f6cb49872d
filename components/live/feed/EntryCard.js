import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import { ENTRY_LOOKS, lookOf } from '@/components/shared/visit/entryLooks';
import { useAuthorTone } from '@/components/shared/visit/useAuthorTone';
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
import { useQuestionOf } from '@/hooks/records/useVisitParts';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { deleteEntry, setPrivate } from '@/stores/actions/entries';
import { useRecords } from '@/stores/records';
import OnlyMeButton from '../OnlyMeButton';
import AuthorBadge from './AuthorBadge';
import EntryLabel from './EntryLabel';
import FoundMark from './FoundMark';

const SYNC_LOOKS = {
  pending: { icon: 'cloud-upload', label: 'Waiting to sync', tone: 'muted' },
  failed: { icon: 'sync-problem', label: 'Could not sync', tone: 'error' },
};

function SyncMark({ state }) {
  const showsWait = useIsWaitWorthShowing(state === 'pending');
  if (state === 'pending' && !showsWait) return null;
  return <EntryLabel variant="bodySmall" {...SYNC_LOOKS[state]} />;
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

/** With `hasReaders`, a parent may be reading, so the student's own entries have a lock. */
export default function EntryCard({
  entry,
  visit,
  hasReaders,
  onEdit,
  onView,
}) {
  const { colors } = useTheme();
  const { kind, text, category, syncState, authorRole } = entry;
  const tone = useAuthorTone(entry);
  const zone = useCampusZone(visit.collegeId);
  const hasDraft = useRecords(({ kept }) =>
    Boolean(kept[DRAFTS.entry(entry.id)])
  );
  const hasLargeText = useHasLargeText();
  const question = useQuestionOf(entry);
  const hasLock =
    useCanEdit() && authorRole === 'student' && (hasReaders || entry.private);
  const details = [
    entry.place,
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
          <EntryLabel variant="labelMedium" {...lookOf(entry)} />
          {entry.private && (
            <Text variant="labelMedium" tone="primary">
              {ENTRY_LOOKS.private.label}
            </Text>
          )}
          {authorRole === 'parent' && (
            <Text aria-hidden variant="labelMedium" tone={tone}>
              {entry.authorName}
            </Text>
          )}
          <Text variant="bodySmall" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={!hasLargeText && styles.actions}>
          {hasLock && (
            <OnlyMeButton
              label={`Only me: this ${kind}`}
              size={20}
              isOn={Boolean(entry.private)}
              onChange={(isOn) => setPrivate(entry, isOn)}
            />
          )}
          <EntryAction entry={entry} onEdit={onEdit} />
        </View>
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
        {question && (
          <Text variant="bodyMedium" tone="muted">
            {question}
          </Text>
        )}
        {text ? (
          <Text selectable style={kind === 'impression' && styles.impression}>
            {text}
          </Text>
        ) : null}
        {hasDraft && (
          <EntryLabel
            variant="bodySmall"
            icon="edit-note"
            tone="muted"
            label="Edit not saved yet"
          />
        )}
        <OtherVersions type="entry" record={entry} />
        {syncState in SYNC_LOOKS && <SyncMark state={syncState} />}
      </View>
      <FoundMark id={entry.id} />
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
  actions: { flexDirection: 'row' },
  margin: { width: SPACE.tight },
  body: { gap: 6, paddingRight: SPACE.wide, paddingBottom: SPACE.wide },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.dense },
  impression: { fontStyle: 'italic' },
});
