/** A place inside a word where a line may end. */
export default function WordBreak() {
  return '\u200B';
}
