import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** Says why there is nothing here. Its children are buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  // In large text it is tighter, to keep its button near the first screen.
  const isTight = useHasLargeText();
  return (
    <View style={[styles.empty, isTight && styles.tight]}>
      {icon && !isTight && <Icon name={icon} size={36} tone="primary" />}
      <Text
        variant={isTight ? 'titleMedium' : 'titleLarge'}
        heading={2}
        style={styles.centered}
      >
        {title}
      </Text>
      {message ? (
        <Text
          variant={isTight ? 'bodyMedium' : 'bodyLarge'}
          tone="muted"
          style={styles.centered}
        >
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
  tight: { padding: SPACE.gap },
  centered: { maxWidth: 420, textAlign: 'center' },
  actions: {
    width: '100%',
    maxWidth: 360,
    gap: SPACE.gap,
    marginTop: SPACE.gap,
  },
});
