import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import FilingSheet from '@/components/list/FilingSheet';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { SORTS } from '@/core/search/sorts';
import { useCollegeSearch } from '@/hooks/useCollegeSearch';
import { useCanEdit } from '@/hooks/useUser';
import CatalogueGate from './CatalogueGate';
import CountAndSort from './CountAndSort';
import FilterBar from './FilterBar';
import NoMatches from './NoMatches';
import ResultRow from './ResultRow';
import SearchField from './SearchField';
import UnreportedToggle from './UnreportedToggle';

// FlashList lays out all that it is given, so it gets the results a page at a time.
const PAGE = 100;
const NO_ANCHORING = { disabled: true };
// A browser counts the scroll back to the top as a drag, and would blur the field.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';

function Results({ search, onFile }) {
  const { items, view } = search;
  const list = useRef(null);
  const [grown, setGrown] = useState(null);
  const length = grown?.items === items ? grown.length : PAGE;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    <FlashList
      ref={list}
      data={items.slice(0, length)}
      keyExtractor={(college) => college.id}
      renderItem={({ item }) => (
        <ResultRow college={item} view={view} onFile={onFile} />
      )}
      onEndReached={() =>
        length < items.length && setGrown({ items, length: length + PAGE })
      }
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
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
