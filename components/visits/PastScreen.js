import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CollegePicker from '@/components/shared/college/CollegePicker';
import VisitCard from '@/components/shared/visit/VisitCard';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import SearchField from '@/components/ui/forms/SearchField';
import LongList from '@/components/ui/layout/LongList';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { searchNotes } from '@/core/visits/noteSearch';
import { arrangeVisits } from '@/core/visits/states';
import { countOf } from '@/core/words';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useCatalogue } from '@/stores/catalogue';
import { requestAllowance } from '@/stores/premium/allowance';
import { useRecords } from '@/stores/records';
import { useToastRoom } from '@/stores/ui/messages';
import FoundNote from './FoundNote';
import LogVisitSheet from './LogVisitSheet';

const STAY_PUT = { disabled: true };

/** What a query finds, or null while there is none. */
function useFoundNotes(query) {
  const records = useRecords((state) => (query ? state.records : null));
  const byId = useCatalogue((state) => state.byId);
  return records && searchNotes(records, query, (id) => byId[id]);
}

export default function PastScreen() {
  const visits = useRecordsOf('visit');
  const past = arrangeVisits(visits).begun.filter(({ endedAt }) => endedAt);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const found = useFoundNotes(query);
  const [isPicking, setIsPicking] = useState(false);
  const [loggingId, setLoggingId] = useState(null);

  function pick({ id }) {
    setIsPicking(false);
    setLoggingId(id);
  }

  const logButton = (
    <Button
      mode={past.length > 0 ? 'text' : 'filled'}
      compact={past.length > 0}
      icon="add"
      onPress={() => setIsPicking(requestAllowance('visitLog'))}
    >
      Log a past visit
    </Button>
  );
  const items = found ?? past;
  const summary = (
    <View style={styles.summary}>
      <Text variant="bodyMedium" tone="muted" role="status">
        {found
          ? countOf(found.length, 'match', 'matches')
          : countOf(past.length, 'visit')}
      </Text>
      {!found && logButton}
    </View>
  );
  const toastRoom = useToastRoom();
  const empty = found ? (
    <EmptyState
      icon="search-off"
      title="No notes match"
      message="Try fewer words, a college’s name, or “pro” or “con”."
    />
  ) : (
    <EmptyState
      icon="auto-stories"
      title="No past visits yet"
      message="Each visit that you end is kept here, with its photos and notes. Been to a campus already?"
    >
      {logButton}
    </EmptyState>
  );

  return (
    <View style={styles.screen}>
      {(visits.length > 0 || text !== '') && (
        <View style={styles.search}>
          <SearchField
            label="Search your notes"
            placeholder="Search notes"
            value={text}
            onChangeText={setText}
          />
        </View>
      )}
      {items.length === 0 ? (
        <Page>{empty}</Page>
      ) : (
        <LongList
          key={query}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {found ? (
                <FoundNote found={item} query={query} />
              ) : (
                <VisitCard visit={item} />
              )}
            </View>
          )}
          maintainVisibleContentPosition={STAY_PUT}
          contentContainerStyle={toastRoom}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={summary}
        />
      )}
      <CollegePicker
        visible={isPicking}
        title="Where did you go?"
        onPick={pick}
        onClose={() => setIsPicking(false)}
      />
      {loggingId && (
        <LogVisitSheet
          collegeId={loggingId}
          onClose={() => setLoggingId(null)}
        />
      )}
    </View>
  );
}

const column = { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter };

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { ...column, paddingTop: SPACE.wide, paddingBottom: SPACE.tight },
  summary: {
    ...column,
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: { ...column, paddingBottom: SPACE.wide },
});
