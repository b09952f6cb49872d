/**
 * Text as it is compared: lower case words with single spaces between them,
 * free of accents, apostrophes and punctuation. "R.I.T." becomes "rit".
 */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function foldWords(text) {
  const folded = foldText(text);
  return folded === '' ? [] : folded.split(' ');
}
