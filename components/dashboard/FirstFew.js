import { useState } from 'react';
import Button from '@/components/ui/controls/Button';

const FIRST = 3;
const MORE_AT_A_TIME = 10;

/** The first few `items`, each drawn by `children`, and more on request. */
export default function FirstFew({ label, items, children }) {
  const [count, setCount] = useState(FIRST);
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          mode="text"
          compact
          aria-label={`Show more: ${label}`}
          onPress={() => setCount(count + MORE_AT_A_TIME)}
        >
          Show more
        </Button>
      )}
    </>
  );
}
