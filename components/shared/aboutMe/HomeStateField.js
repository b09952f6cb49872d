import { View } from 'react-native';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import TextField from '@/components/ui/forms/TextField';
import { matchStates } from '@/core/profile/aboutMe';
import { STATE_NAMES } from '@/core/usStates';

const MOST_SUGGESTED = 6;

/** A state is found by typing, since a list of 59 would bury the rest of the form. */
export default function HomeStateField({ value, error, onChangeText }) {
  const matches = matchStates(value).slice(0, MOST_SUGGESTED);
  const isSettled = matches[0]?.label === value;

  return (
    <View>
      <TextField
        label="Home state"
        placeholder="Ohio or OH"
        hint="Decides which tuition applies at a public college."
        autoCorrect={false}
        maxLength={40}
        value={value}
        error={error}
        onChangeText={onChangeText}
      />
      {matches.length > 0 && !isSettled && (
        <ChipGroup
          label="Matching states"
          options={matches}
          value={null}
          onChange={(id) => onChangeText(STATE_NAMES[id])}
        />
      )}
    </View>
  );
}
