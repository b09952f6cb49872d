import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import Notice from '@/components/ui/feedback/Notice';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { INCOMES } from '@/core/profile/aboutMe';
import { aboutMeForm } from '@/core/schemas/aboutMe';
import { STATE_NAMES } from '@/core/usStates';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useForm } from '@/hooks/forms/useForm';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import HomeStateField from './HomeStateField';

const INCOME_CHOICES = [...INCOMES, { id: null, label: 'Rather not say' }];

function AboutMeForm({ visible, onClose, aboutMe, onSave }) {
  const typed = {
    homeState: STATE_NAMES[aboutMe.homeState] ?? '',
    incomeBracket: aboutMe.incomeBracket,
    sat: String(aboutMe.sat ?? ''),
    act: String(aboutMe.act ?? ''),
  };
  const form = useForm(aboutMeForm, typed, onSave);

  return (
    <Sheet
      visible={visible}
      title="About me"
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <Notice icon="lock-outline">
        All optional, and kept only on this device.
      </Notice>
      <HomeStateField {...form.field('homeState')} />
      <View>
        <Text variant="labelMedium">Family income a year</Text>
        <ChipGroup
          label="Family income a year"
          options={INCOME_CHOICES}
          value={form.values.incomeBracket}
          onChange={(id) => form.setValue('incomeBracket', id)}
        />
      </View>
      <View style={styles.scores}>
        <TextField
          label="SAT total"
          placeholder="400–1600"
          inputMode="numeric"
          style={styles.score}
          {...form.field('sat')}
        />
        <TextField
          label="ACT composite"
          placeholder="1–36"
          inputMode="numeric"
          style={styles.score}
          {...form.field('act')}
        />
      </View>
    </Sheet>
  );
}

/** Closing it keeps what was typed for the next time it opens. */
export default function AboutMeSheet({ visible, onClose }) {
  const [aboutMe, save] = useAboutMe();
  if (!useHasOpened(visible)) return null;
  return (
    <AboutMeForm
      // Starts afresh from what was saved, here or on another screen.
      key={JSON.stringify(aboutMe)}
      visible={visible}
      aboutMe={aboutMe}
      onClose={onClose}
      onSave={(told) => {
        save(told);
        onClose();
      }}
    />
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.wide },
  score: { flexGrow: 1, flexBasis: 140 },
});
