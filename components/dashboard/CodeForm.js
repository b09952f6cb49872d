import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { linkRequest } from '@/core/schemas/family';
import { useForm } from '@/hooks/forms/useForm';
import { requestLink } from '@/stores/actions/family';

export default function CodeForm({ onSent }) {
  const form = useForm(linkRequest, { code: '' }, async (values) => {
    await requestLink(values);
    onSent?.();
  });
  return (
    <View style={styles.form}>
      <Text tone="muted">
        Ask your student to open Family in their app and create an invite code.
        Enter it here, and they approve you.
      </Text>
      <TextField
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <SubmitButton form={form}>Ask to follow</SubmitButton>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.wide } });
