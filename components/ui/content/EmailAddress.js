import { Fragment } from 'react';
import WordBreak from './WordBreak';

/** Goes inside a Text. A long address wraps after its @ or a dot, not mid-word. */
export default function EmailAddress({ address }) {
  const parts = address?.match(/[^@.]*[@.]|[^@.]+/g) ?? [];
  return parts.map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <WordBreak />}
      {part}
    </Fragment>
  ));
}
