import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import PriceSheet from '@/components/shared/price/PriceSheet';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import Row from '@/components/ui/controls/Row';
import Notice from '@/components/ui/feedback/Notice';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { weighPrices } from '@/core/prices/fitAgainstPrice';
import { basisOf, mixedPricesText } from '@/core/prices/mixedPrices';
import { isScored } from '@/core/ranking/rank';
import { useCanEdit } from '@/hooks/account/useUser';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useRanking } from '@/hooks/records/useRanking';
import { usePriceText } from '../usePriceText';
import PriceChart from './PriceChart';
import PricedCollege from './PricedCollege';
import { usePricing } from './usePricing';

const isOffer = ({ price }) => basisOf(price) === 'offer';

function Group({ title, about, children }) {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Text variant="titleMedium" heading={3}>
        {title}
      </Text>
      <Text variant="bodyMedium" tone="muted">
        {about}
      </Text>
      {children}
    </View>
  );
}

function LeftOut({ row, onPress }) {
  const price = usePriceText(row.college.collegeId);
  return (
    <Row
      title={row.college.name}
      detail={[!isScored(row) && 'No Fit Score yet', price]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
}

function FitAndPrice() {
  const canEdit = useCanEdit();
  const [{ budget }] = useAboutMe();
  const { rows, counted } = useRanking();
  const pricing = usePricing();
  const [wantsOffersOnly, setWantsOffersOnly] = useState(false);
  const [isAskingBudget, setIsAskingBudget] = useState(false);
  const [typing, setTyping] = useState(null);

  const scored = rows.filter(isScored);
  const priced = scored.flatMap((row) => pricing(row) ?? []);
  const offers = priced.filter(isOffer);
  const canNarrow = offers.length > 1 && offers.length < priced.length;
  const isOffersOnly = canNarrow && wantsOffersOnly;
  const shown = isOffersOnly ? offers : priced;
  const { unbeaten, beaten } = weighPrices(shown);
  const mixed = mixedPricesText(shown.map(({ price }) => price));
  const unpriced = scored.filter((row) => !pricing(row));
  // A college with an offer is in the choice even before it is rated.
  const unrated = rows.filter(
    (row) => !isScored(row) && pricing(row)?.price.typed
  );

  const typePriceOf = ({ college: { collegeId } }) =>
    canEdit ? () => setTyping({ collegeId, visible: true }) : undefined;
  const describe = (choice) => (
    <PricedCollege
      key={choice.row.college.collegeId}
      choice={choice}
      counted={counted}
      budget={budget}
      onPress={typePriceOf(choice.row)}
    />
  );
  const leftOut = (row) => (
    <LeftOut key={row.college.collegeId} row={row} onPress={typePriceOf(row)} />
  );

  return (
    <>
      {shown.length > 0 && (
        <PriceChart choices={[...unbeaten, ...beaten]} budget={budget} />
      )}
      <View style={styles.tools}>
        {(canEdit || budget === null) && (
          <Chip
            icon="savings"
            label={budget === null ? 'Set a budget' : 'Change budget'}
            onPress={() => setIsAskingBudget(true)}
          />
        )}
        {canNarrow && (
          <Chip
            role="checkbox"
            label="Offers only"
            selected={isOffersOnly}
            onPress={() => setWantsOffersOnly(!isOffersOnly)}
          />
        )}
      </View>
      {mixed && <Notice>{mixed}</Notice>}
      <Group
        title="Best for their price"
        about={`Nothing on the chart scores as well for less.${canEdit ? ' Tap a college to type its real price.' : ''}`}
      >
        {unbeaten.map(describe)}
      </Group>
      <Group
        title="Beaten on both"
        about="Another scores at least as well, and costs no more."
      >
        {beaten.map(describe)}
      </Group>
      <Group
        title="Not on the chart"
        about="It takes a score, and a price for a whole year."
      >
        {[...unpriced, ...unrated].map(leftOut)}
      </Group>
      <AboutMeSheet
        part="budget"
        visible={isAskingBudget}
        onClose={() => setIsAskingBudget(false)}
      />
      {typing && (
        <PriceSheet
          key={typing.collegeId}
          {...typing}
          onClose={() => setTyping({ ...typing, visible: false })}
        />
      )}
    </>
  );
}

/** The scored colleges against their prices, as a chart and in words. */
export default function FitAndPriceSheet({ visible, onClose }) {
  return (
    <Sheet visible={visible} title="Fit and price" onClose={onClose}>
      <FitAndPrice />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
});
