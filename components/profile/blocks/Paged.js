import { useState } from 'react';
import Button from '@/components/ui/controls/Button';

/** Draws the `first` few items, and `step` more at each press. */
export default function Paged({ items, first, step, draw }) {
  const [count, setCount] = useState(first);
  return (
    <>
      {items.slice(0, count).map(draw)}
      {items.length > count && (
        <Button mode="text" compact onPress={() => setCount(count + step)}>
          Show more ({items.length} in all)
        </Button>
      )}
    </>
  );
}
