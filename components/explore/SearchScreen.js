import { useEffect, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import FilingSheet from '@/components/list/FilingSheet';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { SORTS } from '@/core/search/sorts';
import { useCollegeSearch } from '@/hooks/useCollegeSearch';
import { useCanEdit } from '@/hooks/useUser';
import CatalogueGate from './CatalogueGate';
import CountAndSort from './CountAndSort';
import FilterBar from './FilterBar';
import NoMatches from './NoMatches';
import PricePrompt from './PricePrompt';
import ResultRow from './ResultRow';
import SearchField from './SearchField';
import UnreportedToggle from './UnreportedToggle';

// Keyed by place, a keystroke updates the rows on screen and mounts none.
const byPlace = (_, at) => String(at);
// A browser counts the scroll back to the top as a drag, and would blur the field.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';

function Results({ search, onFile }) {
  const { items, view } = search;
  const isBrowsing = search.text === '' && search.chosen.length === 0;
  const list = useRef(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    // Not FlashList: its recycled rows reach keyboards and screen readers out of order.
    <FlatList
      ref={list}
      data={items}
      keyExtractor={byPlace}
      renderItem={({ item }) => (
        <ResultRow college={item} view={view} onFile={onFile} />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {isBrowsing && <PricePrompt />}
          <CountAndSort
            count={search.total}
            sorts={SORTS}
            sort={search.sort}
            onSort={search.setSort}
          />
          <UnreportedToggle search={search} />
        </>
      }
      ListEmptyComponent={<NoMatches search={search} />}
    />
  );
}

export default function SearchScreen() {
  const search = useCollegeSearch();
  const canEdit = useCanEdit();
  const [filing, setFiling] = useState(null);

  return (
    <View style={styles.screen}>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        style={styles.field}
      />
      <CatalogueGate>
        <FilterBar search={search} />
        <Results search={search} onFile={canEdit ? setFiling : undefined} />
      </CatalogueGate>
      <FilingSheet college={filing} onClose={() => setFiling(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...READABLE_WIDTH, flex: 1 },
  field: {
    marginHorizontal: SPACE.gutter,
    marginTop: SPACE.wide,
    marginBottom: SPACE.tight,
  },
});
