import { useState } from 'react';
import OpenSheet from './OpenSheet';

/**
 * The app's one kind of modal: `{visible, title, onClose, footer?, children}`.
 * With `scrolls={false}` it is tall, and its child brings its own list.
 */
export default function Sheet(props) {
  // What it showed last stays up while it slides away.
  const [shown, setShown] = useState(null);
  if (props.visible && shown !== props) setShown(props);
  if (!shown) return null;
  return (
    <OpenSheet
      {...shown}
      visible={props.visible}
      onClosed={() => setShown(null)}
    />
  );
}
