import { useState } from 'react';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Section from '@/components/ui/layout/Section';

const MORE_AT_A_TIME = 10;

/** A section that shows its first few items, and more on request. */
export default function ShortList({
  title,
  items,
  first = 3,
  empty,
  children,
}) {
  const [count, setCount] = useState(first);
  return (
    <Section title={title}>
      {items.length === 0 && <Text tone="muted">{empty}</Text>}
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          mode="text"
          compact
          aria-label={`Show more: ${title}`}
          onPress={() => setCount(count + MORE_AT_A_TIME)}
        >
          Show more
        </Button>
      )}
    </Section>
  );
}
