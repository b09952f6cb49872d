import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { firstTold, INCOMES } from '@/core/profile/aboutMe';
import { aboutMeForm } from '@/core/schemas/aboutMe';
import { STATE_NAMES } from '@/core/usStates';
import { useCanEdit } from '@/hooks/account/useUser';
import { useFormOn } from '@/hooks/forms/useForm';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useAccount } from '@/stores/account/account';
import {
  saveAboutMe,
  selectDeviceAboutMe,
  selectParentsAboutMe,
  selectStudentsAboutMe,
} from '@/stores/actions/aboutMe';
import { useRecords } from '@/stores/records';
import HomeStateField from './HomeStateField';
import { ShareSwitch, WhereItGoes } from './WhoSeesIt';

const INCOME_CHOICES = [...INCOMES, { id: null, label: 'Rather not say' }];

const asTyped = ({ homeState, sat, act, ...chosen }) => ({
  ...chosen,
  homeState: STATE_NAMES[homeState] ?? '',
  sat: String(sat ?? ''),
  act: String(act ?? ''),
});

function useOwnAboutMe() {
  const students = useRecords(selectStudentsAboutMe);
  const parents = useAccount(selectParentsAboutMe);
  const onDevice = useRecords(selectDeviceAboutMe);
  return firstTold([useCanEdit() ? students : parents, onDevice]);
}

function AboutMeForm({ visible, onClose }) {
  const isStacked = useHasLargeText();
  // Only the fields that were touched, so that the rest follow another device.
  const [edits, setEdits] = useState({});
  const form = useFormOn(
    aboutMeForm,
    { ...asTyped(useOwnAboutMe()), ...edits },
    (name, value) => setEdits((before) => ({ ...before, [name]: value })),
    async (told) => {
      if (!(await saveAboutMe(told))) return;
      setEdits({});
      onClose();
    }
  );

  return (
    <Sheet
      visible={visible}
      title="About me"
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <WhereItGoes />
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
      <View style={[styles.scores, isStacked && styles.stacked]}>
        <TextField
          label="SAT total"
          placeholder="400–1600"
          inputMode="numeric"
          style={!isStacked && styles.score}
          {...form.field('sat')}
        />
        <TextField
          label="ACT composite"
          placeholder="1–36"
          inputMode="numeric"
          style={!isStacked && styles.score}
          {...form.field('act')}
        />
      </View>
      <ShareSwitch />
    </Sheet>
  );
}

/** Closing it keeps what was typed for the next time it opens. */
export default function AboutMeSheet(props) {
  return useHasOpened(props.visible) ? <AboutMeForm {...props} /> : null;
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: SPACE.wide },
  stacked: { flexDirection: 'column' },
  score: { flex: 1 },
});
