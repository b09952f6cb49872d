import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

const ROLES = [
  {
    id: 'student',
    icon: 'backpack',
    label: 'I’m a student',
    about: 'Log and rank visits',
  },
  {
    id: 'parent',
    icon: 'family-restroom',
    label: 'I’m a parent',
    about: 'Follow along',
  },
];

export default function RoleChoice({ value, onChange }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const chosenLook = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };

  return (
    <View
      role="radiogroup"
      aria-label="Who are you?"
      style={[styles.roles, !isStacked && styles.sideBySide]}
    >
      {ROLES.map(({ id, icon, label, about }) => (
        <Card
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[
            styles.role,
            !isStacked && styles.half,
            id === value && chosenLook,
          ]}
        >
          <View style={styles.marks}>
            <Icon name={icon} size={26} tone="primary" />
            <Icon
              name={id === value ? 'check-circle' : 'radio-button-unchecked'}
              tone={id === value ? 'primary' : 'muted'}
            />
          </View>
          <Text variant="titleSmall">{label}</Text>
          <Text variant="bodySmall" tone="muted">
            {about}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  roles: { gap: SPACE.wide },
  sideBySide: { flexDirection: 'row' },
  role: { gap: 0, padding: SPACE.wide },
  half: { flex: 1 },
  marks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: SPACE.gap,
  },
});
