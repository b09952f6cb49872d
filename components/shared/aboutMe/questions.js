// About me's questions, each a component of `{form, isAlone}` with the fields that it sets.
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { INCOMES } from '@/core/profile/aboutMe';
import { picksAsText, readPicks } from '@/core/schemas/aboutMeForm';
import { SIZE_BANDS } from '@/core/sizeBands';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import HomeStateField from './HomeStateField';
import MajorPicker from './MajorPicker';
import SportPicker from './SportPicker';
import ZipField from './ZipField';

const INCOME_CHOICES = [...INCOMES, { id: null, label: 'Rather not say' }];

function picksOf(form, name) {
  const { value, onChangeText, ...problem } = form.field(name);
  const { ids, search } = readPicks(value);
  const set = (...picks) => onChangeText(picksAsText(...picks));
  return {
    ids,
    set,
    field: { ...problem, search, onSearch: (text) => set(ids, text) },
  };
}

function Choices(props) {
  return (
    <View>
      <Text variant="labelMedium">{props.label}</Text>
      <ChipGroup {...props} />
    </View>
  );
}

function Majors({ form, isAlone }) {
  const { ids, set, field } = picksOf(form, 'majors');
  return (
    <MajorPicker
      value={ids}
      onChange={set}
      suggestsAtOnce={isAlone}
      {...field}
    />
  );
}

function Sport({ form, isAlone }) {
  const { ids, set, field } = picksOf(form, 'sport');
  return (
    <SportPicker
      sport={ids[0]}
      team={form.values.team}
      onSport={(id, search) => set(id ? [id] : [], search)}
      onTeam={(team) => form.setValue('team', team)}
      suggestsAtOnce={isAlone}
      {...field}
    />
  );
}

const Zip = ({ form }) => <ZipField {...form.field('zip')} />;

const HomeState = ({ form }) => <HomeStateField {...form.field('homeState')} />;

const Miles = ({ form }) => (
  <TextField
    label="Farthest from home, in miles"
    placeholder="Any distance"
    hint="In a straight line. The drive is longer."
    inputMode="numeric"
    maxLength={12}
    {...form.field('maxMiles')}
  />
);

const Income = ({ form }) => (
  <Choices
    label="Family income a year"
    options={INCOME_CHOICES}
    value={form.values.incomeBracket}
    onChange={(id) => form.setValue('incomeBracket', id)}
  />
);

const Budget = ({ form }) => (
  <TextField
    label="Budget a year"
    placeholder="$32,500 or 32.5k"
    hint="The most that your family can pay after grants, with living costs."
    autoCapitalize="none"
    autoCorrect={false}
    maxLength={30}
    {...form.field('budget')}
  />
);

function Sizes({ form }) {
  const { ids, set } = picksOf(form, 'sizes');
  return (
    <Choices
      multiple
      label="Sizes that suit, in undergraduates"
      options={SIZE_BANDS}
      value={ids}
      onChange={set}
    />
  );
}

function Scores({ form }) {
  const isStacked = useHasLargeText();
  const field = { inputMode: 'numeric', style: !isStacked && styles.score };
  return (
    <View style={[styles.scores, isStacked && styles.stacked]}>
      <TextField
        label="SAT total"
        placeholder="400–1600"
        {...field}
        {...form.field('sat')}
      />
      <TextField
        label="ACT composite"
        placeholder="1–36"
        {...field}
        {...form.field('act')}
      />
    </View>
  );
}

export const QUESTIONS = {
  majors: { Question: Majors, fields: ['majors'] },
  sport: { Question: Sport, fields: ['sport', 'team'] },
  zip: { Question: Zip, fields: ['zip'] },
  homeState: { Question: HomeState, fields: ['homeState'] },
  miles: { Question: Miles, fields: ['maxMiles'] },
  income: { Question: Income, fields: ['incomeBracket'] },
  budget: { Question: Budget, fields: ['budget'] },
  scores: { Question: Scores, fields: ['sat', 'act'] },
  sizes: { Question: Sizes, fields: ['sizes'] },
};

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: SPACE.wide },
  stacked: { flexDirection: 'column' },
  score: { flex: 1 },
});
