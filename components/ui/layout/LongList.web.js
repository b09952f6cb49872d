// FlashList reuses rows and places them by style, which shuffles them in the
// page. Screen readers and the Tab key follow the page, so it is kept in order.
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

function putInOrder(container) {
  const rows = [...container.children].sort(
    (a, b) => a.dataset.row - b.dataset.row
  );
  // A row that is moved loses the focus, so the others move around that one.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(rows.length / 2);
  for (let at = fixed - 1; at >= 0; at -= 1) {
    if (rows[at].nextSibling !== rows[at + 1]) rows[at + 1].before(rows[at]);
  }
  for (let at = fixed + 1; at < rows.length; at += 1) {
    if (rows[at - 1].nextSibling !== rows[at]) rows[at - 1].after(rows[at]);
  }
}

function OrderedRow({ ref, index, ...props }) {
  const row = useRef(null);
  useImperativeHandle(ref, () => row.current, []);
  useLayoutEffect(() => putInOrder(row.current.parentElement), [index]);
  return <View ref={row} dataSet={{ row: index }} {...props} />;
}

// The browser would chase a row that is being reused, and miss the place scrolled to.
const UNANCHORED = { overflowAnchor: 'none' };

export default function LongList({ contentContainerStyle, ...props }) {
  return (
    <FlashList
      CellRendererComponent={OrderedRow}
      contentContainerStyle={[UNANCHORED, contentContainerStyle]}
      {...props}
    />
  );
}
