import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PhotoViewer from '@/components/shared/visit/PhotoViewer';
import LongList from '@/components/ui/layout/LongList';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { isPhoto } from '@/core/visits/digest';
import { useReaders } from '../useReaders';
import EntryCard from './EntryCard';
import EntrySheet from './EntrySheet';
import { Found } from './FoundMark';
import { useFoundWriting } from './useFoundWriting';

const keyOf = ({ id }) => id;
const kindOf = ({ kind }) => kind;
// Otherwise a new entry would arrive above the top of the view, unseen.
const STAY_PUT = { disabled: true };

/** A visit's `entries` in the order given, with their editor and the photo viewer. `?entry=` opens it at that writing. */
export default function EntryFeed({
  listRef,
  visit,
  entries,
  header,
  empty,
  footer,
  onScroll,
}) {
  const [editedId, setEditedId] = useState(null);
  const [viewedId, setViewedId] = useState(null);
  const hasReaders = Boolean(useReaders());
  const { found, frameRef, onLoad } = useFoundWriting(listRef, entries);
  const edited = editedId && entries.find(({ id }) => id === editedId);

  const renderEntry = ({ item }) => (
    <View style={styles.row}>
      <EntryCard
        entry={item}
        visit={visit}
        hasReaders={hasReaders}
        onEdit={setEditedId}
        onView={setViewedId}
      />
    </View>
  );

  return (
    <View ref={frameRef} collapsable={false} testID="feed" style={styles.feed}>
      <Found value={found}>
        <LongList
          ref={listRef}
          data={entries}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderEntry}
          maintainVisibleContentPosition={STAY_PUT}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          onLoad={onLoad}
          onScroll={onScroll}
          ListHeaderComponent={<View style={styles.column}>{header}</View>}
          ListEmptyComponent={empty}
          ListFooterComponent={<View style={styles.row}>{footer}</View>}
        />
      </Found>
      {edited && (
        <EntrySheet entry={edited} onClose={() => setEditedId(null)} />
      )}
      {viewedId && (
        <PhotoViewer
          photos={entries.filter(isPhoto)}
          photoId={viewedId}
          onShow={setViewedId}
        />
      )}
    </View>
  );
}

const column = { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter };

const styles = StyleSheet.create({
  feed: { flex: 1 },
  column,
  row: { ...column, paddingBottom: SPACE.gap },
});
