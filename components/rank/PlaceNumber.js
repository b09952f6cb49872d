import { StyleSheet } from 'react-native';
import Text from '@/components/ui/Text';
import { useTextScale } from '@/hooks/useTextScale';

export const PLACE_WIDTH = 30;

/** A place in the ranking. A shared one reads "T2", as on a leaderboard. */
export default function PlaceNumber({ place, tied }) {
  const minWidth = PLACE_WIDTH * useTextScale();
  return (
    <Text
      variant="titleSmall"
      tone={place === 1 ? 'primary' : 'muted'}
      style={[styles.place, { minWidth }]}
    >
      {tied && 'T'}
      {place}
    </Text>
  );
}

const styles = StyleSheet.create({ place: { fontVariant: ['tabular-nums'] } });
