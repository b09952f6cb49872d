import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Chip from '@/components/ui/controls/Chip';
import SearchField from '@/components/ui/forms/SearchField';
import { SPACE } from '@/constants/Layout';

const MOST_SUGGESTED = 8;

/**
 * Chooses up to `most` things of `{id, label}` by typing; where `most` is 1, a choice
 * replaces the last. `suggest(text)` gives `{things, note?}`. The typed text is its own
 * unless `search` and `onSearch` are given. `onChange` gets the ids and the text left.
 * `children` ask about what was chosen, and come right after it.
 */
export default function NamePicker({
  label,
  noun,
  chosen,
  most,
  suggest,
  search,
  onChange,
  onSearch,
  suggestsAtOnce = true,
  children,
  ...field
}) {
  const [ownSearch, setOwnSearch] = useState('');
  const text = search ?? ownSearch;
  const ids = chosen.map(({ id }) => id);
  const isFull = most > 1 && ids.length >= most;
  const isSuggesting =
    !isFull && (text.trim() !== '' || (suggestsAtOnce && ids.length === 0));
  const { things = [], note } = isSuggesting ? suggest(text) : {};
  const offered = things
    .filter(({ id }) => !ids.includes(id))
    .slice(0, MOST_SUGGESTED);
  const nothing =
    isSuggesting && things.length === 0 && `No ${noun} has that name.`;

  function choose(id) {
    setOwnSearch('');
    onChange(most > 1 ? [...ids, id] : [id], '');
  }

  return (
    <View style={styles.picker}>
      {label && <Text variant="labelMedium">{label}</Text>}
      {chosen.length > 0 && (
        <View style={styles.chips}>
          {chosen.map(({ id, label: name }) => (
            <Chip
              key={id}
              selected
              label={name}
              aria-label={`Remove ${name}`}
              trailingIcon="close"
              onPress={() =>
                onChange(
                  ids.filter((other) => other !== id),
                  text
                )
              }
            />
          ))}
        </View>
      )}
      {children}
      {isFull && !text ? (
        <Text variant="bodySmall" tone="muted">
          Remove one to choose another.
        </Text>
      ) : (
        <SearchField
          label={`Find a ${noun}`}
          value={text}
          hint={note || nothing || undefined}
          onChangeText={onSearch ?? setOwnSearch}
          onSubmitEditing={() => text && offered[0] && choose(offered[0].id)}
          {...field}
        />
      )}
      {offered.length > 0 && (
        <View
          role="group"
          aria-label={`Suggested ${noun}s`}
          style={styles.chips}
        >
          {offered.map(({ id, label: name }) => (
            <Chip key={id} icon="add" label={name} onPress={() => choose(id)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.tight },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
});
