import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Row from '@/components/ui/controls/Row';
import EmptyState from '@/components/ui/feedback/EmptyState';
import SearchField from '@/components/ui/forms/SearchField';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { savedFirst } from '@/core/list';
import { cityAndState } from '@/core/search/rowFigures';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';
import CatalogueGate from './CatalogueGate';
import InterestTag from './InterestTag';

const MOST_SHOWN = 60;

function Choices({ except, onPick }) {
  const finder = useCatalogue((state) => state.finder);
  const entries = useRecords((state) => state.records.listEntry);
  const [aboutMe] = useAboutMe();
  const [text, setText] = useState('');
  const hasLargeText = useHasLargeText();
  const q = useDeferredValue(text);
  const colleges = savedFirst(
    finder.find({ q, aboutMe }).items,
    entries,
    MOST_SHOWN
  ).filter(({ id }) => q || !except.includes(id));

  return (
    <>
      <SearchField value={text} onChangeText={setText} style={styles.field} />
      <FlatList
        key={q}
        data={colleges}
        keyExtractor={(college) => college.id}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={cityAndState(item)}
            trailing={
              entries[item.id] && !hasLargeText ? (
                <InterestTag
                  status={entries[item.id].status}
                  style={styles.tag}
                />
              ) : null
            }
            onPress={() => onPick(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No colleges match"
            message="Check the spelling, or try a city or state."
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/**
 * A sheet for choosing one college, saved ones first. `onPick` gets its summary;
 * closing is left to the caller. The ids in `except` show only if searched for.
 */
export default function CollegePicker({
  visible,
  title,
  except = [],
  onPick,
  onClose,
}) {
  return (
    <Sheet visible={visible} title={title} scrolls={false} onClose={onClose}>
      <CatalogueGate>
        <Choices except={except} onPick={onPick} />
      </CatalogueGate>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.gutter },
  list: {
    paddingHorizontal: SPACE.section - SPACE.tight,
    paddingVertical: SPACE.gap,
  },
  tag: { alignSelf: 'center', maxWidth: '45%' },
});
