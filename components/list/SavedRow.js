import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';
import { openProfile } from '@/components/shared/college/openProfile';
import FitScoreBadge from '@/components/shared/score/FitScoreBadge';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { INTERESTS } from '@/core/interest';
import { visitStanding } from '@/core/list';
import { cityAndState, goneLabel, priceFigure } from '@/core/search/rowFigures';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useReadAhead } from '@/hooks/colleges/useCollege';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { refile } from '@/stores/actions/list';
import { useCatalogue } from '@/stores/catalogue';
import SwipeActions from './SwipeActions';

const REMOVE = { id: 'remove', label: 'Remove', icon: 'delete-outline' };

const asScreenReaderAction = ({ id, label }) => ({
  name: id,
  label: id === REMOVE.id ? label : `Move to ${label}`,
});

function Facts({ college }) {
  const [aboutMe] = useAboutMe();
  const standing = visitStanding(useRecordsOf('visit'), college.id);
  const meta = useCatalogue((state) => state.meta);
  const price = priceFigure(college, { aboutMe });
  return (
    <View style={styles.facts}>
      <Text variant="titleSmall">{college.name}</Text>
      <Text variant="bodyMedium" tone="muted">
        {cityAndState(college)}
      </Text>
      <Text variant="bodyMedium" tone="muted">
        {price.text ? (
          <>
            <Text variant="labelMedium">{price.text}</Text> {price.label}
          </>
        ) : (
          'Net price not reported'
        )}
      </Text>
      {college.closed && (
        <Tag icon="block" label={goneLabel(college, meta)} style={styles.tag} />
      )}
      {standing && <Tag {...standing} style={styles.tag} />}
    </View>
  );
}

export default function SavedRow({ college, status, onMore }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  useReadAhead(college.id);
  // In a browser, letting go of a swipe also presses the row.
  const isSwiping = useRef(false);
  const moves = [...INTERESTS.filter(({ id }) => id !== status), REMOVE];
  const move = (id) => refile(college, id === REMOVE.id ? null : id);

  function open() {
    if (!isSwiping.current) openProfile(college.id);
  }

  return (
    <Swipeable
      testID="saved-college"
      overshootRight={false}
      renderRightActions={() => <SwipeActions moves={moves} onMove={move} />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <Tappable
          role="link"
          accessibilityActions={moves.map(asScreenReaderAction)}
          onAccessibilityAction={({ nativeEvent }) =>
            move(nativeEvent.actionName)
          }
          onPress={open}
          style={[styles.main, isStacked ? styles.stacked : styles.beside]}
        >
          <Facts college={college} />
          <FitScoreBadge collegeId={college.id} />
        </Tappable>
        <IconButton
          icon="more-vert"
          tone="muted"
          label={`Actions for ${college.name}`}
          onPress={() => onMore(college)}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tight,
  },
  main: { flex: 1, gap: SPACE.gap, paddingVertical: SPACE.wide },
  beside: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  facts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 2 },
  tag: { marginTop: SPACE.tight },
});
