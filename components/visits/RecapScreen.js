import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/frame/Screen';
import Composer from '@/components/live/composer/Composer';
import EntryFeed from '@/components/live/feed/EntryFeed';
import FoundMark from '@/components/live/feed/FoundMark';
import PlanNotes from '@/components/shared/visit/plans/PlanNotes';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Notice from '@/components/ui/feedback/Notice';
import Section from '@/components/ui/layout/Section';
import { RADIUS, SPACE } from '@/constants/Layout';
import { contentsText, isPhoto } from '@/core/visits/digest';
import { fullWhenText } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useVisitEntries } from '@/hooks/records/useVisitParts';
import {
  saveLeftovers,
  selectDraft,
  unsavedWords,
} from '@/stores/actions/composer';
import { useRecords } from '@/stores/records';
import RecapReflection from './RecapReflection';
import RecapShareSheet from './RecapShareSheet';
import VisitHeading from './VisitHeading';
import VisitLinks from './VisitLinks';
import VisitTimesSheet from './VisitTimesSheet';

/** A past visit to reread, add to and share. */
export default function RecapScreen({ visit }) {
  const { compose } = useLocalSearchParams();
  const entries = useVisitEntries(visit.id);
  const canEdit = useCanEdit();
  const zone = useCampusZone(visit.collegeId);
  const hasUnsavedWords = useRecords(
    (state) => unsavedWords(selectDraft(state, visit.id)).length > 0
  );
  const [isAdding, setIsAdding] = useState(
    hasUnsavedWords || (canEdit && Boolean(compose))
  );
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const feed = useRef(null);
  const cover = entries.find(isPhoto);

  async function finishAdding() {
    if (await saveLeftovers(visit.id)) setIsAdding(false);
  }

  const addButton = (canEdit || isAdding) && (
    <Button
      mode="text"
      compact
      icon={isAdding ? 'check' : 'add'}
      onPress={isAdding ? finishAdding : () => setIsAdding(true)}
    >
      {isAdding ? 'Done' : 'Add'}
    </Button>
  );

  const header = (
    <View style={styles.header}>
      {cover && (
        <Photo record={cover} label="Cover photo" style={styles.cover} />
      )}
      <VisitHeading
        visit={visit}
        when={fullWhenText(visit, zone)}
        action={
          canEdit && (
            <IconButton
              icon="edit-calendar"
              label="Edit date and times"
              onPress={() => setIsCorrecting(true)}
            />
          )
        }
      />
      {!canEdit && hasUnsavedWords && (
        <Notice>
          The visit has ended. You can still save what you were writing.
        </Notice>
      )}
      <RecapReflection visit={visit} />
      {visit.notes ? (
        <View>
          <PlanNotes visit={visit} />
          <FoundMark id={visit.id} />
        </View>
      ) : null}
      <Section title="Notes and photos" action={addButton} style={styles.last}>
        <Text variant="bodyMedium" tone="muted">
          {contentsText(entries) || 'Nothing was captured on this visit.'}
        </Text>
      </Section>
    </View>
  );

  return (
    <Screen
      title="Recap"
      showsLiveVisit={!isAdding}
      actions={
        canEdit && (
          <IconButton
            icon="share"
            label="Share recap"
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <EntryFeed
        listRef={feed}
        visit={visit}
        entries={entries}
        header={header}
        footer={<VisitLinks visit={visit} />}
      />
      {isAdding && (
        <Composer visit={visit} onAdded={() => feed.current?.scrollToEnd()} />
      )}
      {isSharing && (
        <RecapShareSheet visit={visit} onClose={() => setIsSharing(false)} />
      )}
      {isCorrecting && (
        <VisitTimesSheet visit={visit} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.section, paddingVertical: SPACE.gap },
  cover: { width: '100%', aspectRatio: 2, borderRadius: RADIUS.card },
  last: { gap: 0 },
});
