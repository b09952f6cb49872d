import { createContext, use } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/Layout';

/** `{id, markRef}` of the writing that a search opened this visit at. */
export const Found = createContext({});

/** Outlines the view that it is in, if that shows the writing which was found. */
export default function FoundMark({ id, outset = 1 }) {
  const { colors } = useTheme();
  const { id: foundId, markRef } = use(Found);
  if (id !== foundId) return null;
  const outline = {
    position: 'absolute',
    inset: -outset,
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
  };
  return (
    <View
      ref={markRef}
      collapsable={false}
      accessible
      role="img"
      aria-label="Found by your search"
      style={outline}
    />
  );
}
