import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import ChoiceRows from '@/components/ui/controls/ChoiceRows';
import IconButton from '@/components/ui/controls/IconButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { CATEGORY_BY_ID } from '@/core/categories';
import { categoryLabel } from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import ShareRankingSheet from './ShareRankingSheet';

const BY_SCORE = { id: null, label: 'Fit Score', icon: 'leaderboard' };

/** Sort, head to head and share, for a `view` from useRankingView. */
export default function RankingTools({ view, onHeadToHead }) {
  const { category, categories, sortBy } = view;
  const canEdit = useCanEdit();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const order = category ? `Best ${categoryLabel(category)}` : 'Best fit';

  return (
    <View style={styles.tools}>
      <Chip
        label={order}
        aria-label={`Sort: ${order}`}
        trailingIcon="expand-more"
        selected={category !== null}
        onPress={() => setOpenSheet('sort')}
      />
      {onHeadToHead && hasLargeText && (
        <IconButton
          icon="compare-arrows"
          label="Head to head"
          onPress={onHeadToHead}
        />
      )}
      {onHeadToHead && !hasLargeText && (
        <Chip
          label="Head to head"
          icon="compare-arrows"
          onPress={onHeadToHead}
        />
      )}
      {canEdit && (
        <IconButton
          icon="share"
          label="Share ranking"
          onPress={() => setOpenSheet('share')}
          style={styles.share}
        />
      )}
      <Sheet visible={openSheet === 'sort'} title="Sort by" onClose={close}>
        <ChoiceRows
          label="Sort by"
          options={[BY_SCORE, ...categories.map((id) => CATEGORY_BY_ID[id])]}
          value={category}
          onChange={(id) => {
            sortBy(id);
            close();
          }}
        />
      </Sheet>
      <ShareRankingSheet
        ranking={view}
        visible={openSheet === 'share'}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
  },
  share: { marginLeft: 'auto', marginRight: -SPACE.gap },
});
