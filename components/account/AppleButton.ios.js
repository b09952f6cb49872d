import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/Layout';

/** Apple's own button, as its guidelines ask. */
export default function AppleButton({ onPress }) {
  const { dark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[dark ? 'WHITE' : 'BLACK']}
      cornerRadius={RADIUS.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 52 } });
