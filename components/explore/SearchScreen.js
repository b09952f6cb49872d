import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import PricePrompt from '@/components/shared/aboutMe/PricePrompt';
import CatalogueGate from '@/components/shared/college/CatalogueGate';
import CountAndSort from '@/components/shared/college/CountAndSort';
import FilingSheet from '@/components/shared/college/FilingSheet';
import ResultRow from '@/components/shared/college/ResultRow';
import SearchField from '@/components/ui/forms/SearchField';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { SORTS } from '@/core/search/sorts';
import { useCanEdit } from '@/hooks/account/useUser';
import { useToastRoom } from '@/stores/ui/messages';
import ChosenChips from './ChosenChips';
import FilterBar from './FilterBar';
import FilterSheet from './FilterSheet';
import NoMatches from './NoMatches';
import SearchNotice from './SearchNotice';
import UnreportedToggle from './UnreportedToggle';
import { useCollegeSearch } from './useCollegeSearch';

// Keyed by place, a keystroke updates the rows on screen and mounts none.
const byPlace = (_, at) => String(at);
// A browser counts the scroll back to the top as a drag, and would blur the field.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';

function Results({ search, onChangeText, onAskHome, onFile }) {
  const { items, view } = search;
  const isBrowsing = search.q === '' && search.chosen.length === 0;
  const toastRoom = useToastRoom();
  const list = useRef(null);
  const offset = useRef(0);

  useEffect(() => {
    // Scrolling forces a layout, even when there is nowhere to go.
    if (offset.current > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    // Not FlashList: its recycled rows reach keyboards and screen readers out of order.
    <FlatList
      ref={list}
      data={items}
      keyExtractor={byPlace}
      renderItem={({ item, index }) => (
        <ResultRow
          college={item}
          view={view}
          isFirstAnswer={index === 0 && search.q !== ''}
          onFile={onFile}
        />
      )}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={toastRoom}
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {isBrowsing && <PricePrompt style={styles.prompt} />}
          <ChosenChips search={search} onChangeText={onChangeText} />
          <SearchNotice search={search} onAskHome={onAskHome} />
          <CountAndSort
            count={search.total}
            sorts={SORTS}
            sort={search.sort}
            onSort={search.setSort}
          />
          <UnreportedToggle search={search} />
        </>
      }
      ListEmptyComponent={
        <NoMatches
          search={search}
          onClearText={() => onChangeText('')}
          onAskHome={onAskHome}
        />
      }
    />
  );
}

function Matches({ q, onChangeText }) {
  const search = useCollegeSearch(q);
  const canEdit = useCanEdit();
  const [filing, setFiling] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [homeSheet, setHomeSheet] = useState(null);

  function openFilters(only) {
    if (only?.id !== 'miles' || search.view.aboutMe.zip) setSheet({ only });
    else setHomeSheet({ onSaved: ({ zip }) => zip && setSheet({ only }) });
  }

  return (
    <CatalogueGate>
      <FilterBar chosen={search.chosen} onOpen={openFilters} />
      <Results
        search={search}
        onChangeText={onChangeText}
        onAskHome={() => setHomeSheet({})}
        onFile={canEdit ? setFiling : undefined}
      />
      <FilterSheet
        visible={sheet !== null}
        only={sheet?.only}
        search={search}
        onClose={() => setSheet(null)}
      />
      <AboutMeSheet
        part="home"
        visible={homeSheet !== null}
        onSaved={homeSheet?.onSaved}
        onClose={() => setHomeSheet(null)}
      />
      <FilingSheet college={filing} onClose={() => setFiling(null)} />
    </CatalogueGate>
  );
}

export default function SearchScreen() {
  const [text, setText] = useState('');
  // A letter shows in the field without waiting for the rows.
  const q = useDeferredValue(text);

  return (
    <View style={styles.screen}>
      <SearchField value={text} onChangeText={setText} style={styles.field} />
      <Matches q={q} onChangeText={setText} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: SPACE.gutter, marginTop: SPACE.tight },
  screen: { ...READABLE_WIDTH, flex: 1 },
  field: {
    marginHorizontal: SPACE.gutter,
    marginTop: SPACE.wide,
    marginBottom: SPACE.tight,
  },
});
