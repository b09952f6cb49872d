import { useRef } from 'react';
import IconButton from '@/components/ui/controls/IconButton';
import { MAX_QUERY_LENGTH } from '@/core/search/words';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import TextField from './TextField';

export default function SearchField({ value, onChangeText, ...props }) {
  const input = useRef(null);
  const hasLargeText = useHasLargeText();

  function clear() {
    onChangeText('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      label="Search colleges"
      hideLabel
      icon="search"
      placeholder={
        hasLargeText ? 'Name or place' : 'Name, place, major or sport'
      }
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            tone="muted"
            size={20}
            onPress={clear}
          />
        )
      }
      {...props}
    />
  );
}
