import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/Layout';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing here. Its children are buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={36} tone="primary" />}
      <Text variant="titleLarge" heading={2} style={styles.centered}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.centered}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    padding: SPACE.section,
  },
  centered: { maxWidth: 420, textAlign: 'center' },
  actions: {
    width: '100%',
    maxWidth: 360,
    gap: SPACE.gap,
    marginTop: SPACE.gap,
  },
});
