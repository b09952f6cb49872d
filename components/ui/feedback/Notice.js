import { Children, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useAlert } from './useAlert';

/** A strip that says something about the content below it. With tone 'error' it is an alert. */
export default function Notice({
  icon,
  tone = 'primary',
  action,
  style,
  children,
}) {
  const { colors } = useTheme();
  const isError = tone === 'error';
  const view = useRef(null);
  useAlert(view, isError && Children.toArray(children).join(''));
  const look = {
    backgroundColor: colors.surfaceVariant,
    borderLeftColor: colors[tone],
  };
  return (
    <View
      ref={view}
      collapsable={false}
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.strip, look, style]}
    >
      <Icon
        name={icon ?? (isError ? 'error-outline' : 'info-outline')}
        size={18}
        tone={tone}
      />
      <Text variant="bodyMedium" style={styles.text}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: SPACE.wide,
    borderLeftWidth: 4,
    borderRadius: RADIUS.dense,
  },
  text: { flex: 1, minWidth: 160, paddingVertical: SPACE.gap },
});
