import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/frame/Screen';
import PlanNotes from '@/components/shared/visit/plans/PlanNotes';
import UndoStart from '@/components/shared/visit/plans/UndoStart';
import EmptyState from '@/components/ui/feedback/EmptyState';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useVisitEntries } from '@/hooks/records/useVisitParts';
import { useIsKeyboardOpen } from '@/hooks/screen/useIsKeyboardOpen';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Composer from './composer/Composer';
import EntryFeed from './feed/EntryFeed';
import FoundMark from './feed/FoundMark';
import NewEntriesButton from './feed/NewEntriesButton';
import { useHeldEntries } from './feed/useHeldEntries';
import { finishVisit } from './finishVisit';
import PlanNotesButton from './PlanNotesButton';
import TimerRow from './TimerRow';

/** A running visit: the timer above, the newest entry first, and the composer under the thumb. */
export default function LiveVisitScreen({ visit }) {
  const name = useCollegeName(visit.collegeId);
  const { shown, heldCount, onScroll } = useHeldEntries(
    useVisitEntries(visit.id)
  );
  const canEdit = useCanEdit();
  const hasLargeText = useHasLargeText();
  const isCramped = useIsKeyboardOpen() || hasLargeText;
  const feed = useRef(null);
  const showNewest = () =>
    feed.current?.scrollToOffset({ offset: 0, animated: false });

  const timer = (
    <TimerRow visit={visit} onEnd={canEdit ? () => finishVisit(visit) : null} />
  );

  return (
    <Screen
      name={`Live Visit: ${name}`}
      title={name}
      showsLiveVisit={false}
      actions={<PlanNotesButton visit={visit} />}
    >
      {!isCramped && <View style={styles.pinned}>{timer}</View>}
      <NewEntriesButton count={heldCount} onPress={showNewest} />
      <EntryFeed
        listRef={feed}
        visit={visit}
        entries={[...shown].reverse()}
        onScroll={onScroll}
        header={isCramped ? timer : null}
        empty={
          <EmptyState
            icon="edit-note"
            title="What do you notice?"
            message="Tap a place below, then Pro or Con. Or write a note, or take a photo. It all saves without signal."
          />
        }
        footer={
          <>
            <UndoStart visit={visit} />
            <View>
              <PlanNotes visit={visit} />
              <FoundMark id={visit.id} />
            </View>
          </>
        }
      />
      <Composer visit={visit} onAdded={showNewest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter },
});
