import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/controls/Chip';
import ChoiceRows from '@/components/ui/controls/ChoiceRows';
import IconButton from '@/components/ui/controls/IconButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { PRICE } from '@/core/ranking/order';
import { isScored } from '@/core/ranking/rank';
import { orderText } from '@/core/ranking/wording';
import { useCanEdit } from '@/hooks/account/useUser';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import ListBalance from '../needs/ListBalance';
import DecideSheet from './DecideSheet';
import ShareRankingSheet from './ShareRankingSheet';

const OTHER_ORDERS = [
  { id: null, label: 'Fit Score', icon: 'leaderboard' },
  { id: PRICE, label: 'Price', icon: 'payments' },
];

/** Sort, decide and share. Until there is a choice to make, test scores take Decide's place. For a `view` from useRankingView. */
export default function RankingTools({ view, onHeadToHead }) {
  const { order, weights, categories, categoryById, setOrder } = view;
  const canEdit = useCanEdit();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const scored = view.rows.filter(isScored);
  const decide = {
    icon: 'balance',
    label: 'Decide',
    onPress: () => setOpenSheet('decide'),
  };

  return (
    <View style={styles.tools}>
      <Chip
        label={orderText(order, weights)}
        aria-label={`Sort: ${orderText(order, weights)}`}
        trailingIcon="expand-more"
        selected={order !== null}
        onPress={() => setOpenSheet('sort')}
      />
      {scored.length > 1 &&
        (hasLargeText ? <IconButton {...decide} /> : <Chip {...decide} />)}
      {scored.length <= 1 && !hasLargeText && (
        <ListBalance rows={view.listed} asChip />
      )}
      {canEdit && (
        <View style={styles.share}>
          <IconButton
            icon="share"
            label="Share ranking"
            onPress={() => setOpenSheet('share')}
          />
        </View>
      )}
      <Sheet visible={openSheet === 'sort'} title="Sort by" onClose={close}>
        <ChoiceRows
          label="Sort by"
          options={[
            ...OTHER_ORDERS,
            ...(scored.length > 0
              ? categories.map((id) => categoryById[id])
              : []),
          ]}
          value={order}
          onChange={(id) => {
            setOrder(id);
            close();
          }}
        />
      </Sheet>
      <DecideSheet
        scored={scored}
        visible={openSheet === 'decide'}
        onClose={close}
        onHeadToHead={onHeadToHead}
      />
      <ShareRankingSheet
        view={view}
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
