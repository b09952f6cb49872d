import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Tappable from '@/components/ui/controls/Tappable';
import { TARGET } from '@/constants/Layout';

const ROUND = {
  width: TARGET,
  height: TARGET,
  borderRadius: TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
};

/** The lock that keeps an entry from parents. */
export default function OnlyMeButton({ label, isOn, onChange, size = 24 }) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[ROUND, isOn && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon
        name={isOn ? 'lock' : 'lock-open'}
        size={size}
        tone={isOn ? 'onPrimaryContainer' : 'muted'}
      />
    </Tappable>
  );
}
