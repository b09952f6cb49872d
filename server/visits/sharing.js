import { marksOfWords } from '../../core/textVersions.js';
import { notPossible } from '../errors.js';

/** A private entry is shown only in the very words that the device sharing it had `seen`. */
export function requireSeenToShare({ id, record }, seen) {
  const inOrder = (marks) => [...marks].sort().join();
  if (!record.private || inOrder(marksOfWords(id, record)) === inOrder(seen)) {
    return;
  }
  throw notPossible(
    'It stays “Only me”, because its words have changed since. Have a look, then share it again or discard this.',
    'unseen_words'
  );
}
