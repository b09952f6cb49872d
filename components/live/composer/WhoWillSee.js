import { View } from 'react-native';
import { ENTRY_LOOKS } from '@/components/shared/visit/entryLooks';
import { SPACE } from '@/constants/Layout';
import EntryLabel from '../feed/EntryLabel';
import { useReaders } from '../useReaders';

const SPACED = { paddingTop: SPACE.tight };

/** The composer's line on who will see what it saves. With nobody linked, it says only "Only me". */
export default function WhoWillSee({ isPrivate, isPhoto }) {
  const readers = useReaders();
  if (!isPrivate && !readers) return null;
  const sees = isPhoto ? 'can see this photo' : 'will see what you add';
  const look = isPrivate
    ? { ...ENTRY_LOOKS.private, label: `Only me: no parent ${sees}` }
    : { icon: 'visibility', tone: 'muted', label: `${readers} ${sees}` };
  return (
    <View aria-live="polite" testID="who-will-see" style={SPACED}>
      <EntryLabel variant="bodySmall" {...look} />
    </View>
  );
}
