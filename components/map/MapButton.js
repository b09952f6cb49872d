import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '@/components/ui/controls/IconButton';

/** A round button that floats on the map. */
export default function MapButton(props) {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <IconButton repeats size={22} style={[styles.button, look]} {...props} />
  );
}

const styles = StyleSheet.create({ button: { borderWidth: 1 } });
