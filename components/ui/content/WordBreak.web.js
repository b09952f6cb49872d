/** Unlike a zero-width space, this is left out when the text is copied. */
export default function WordBreak() {
  return <wbr />;
}
