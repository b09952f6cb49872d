const WORDS = {
  two: { highest: 'Higher', lowest: 'Lower' },
  more: { highest: 'Highest', lowest: 'Lowest' },
};

/**
 * For each cell of a row, `{end, word}` if it is the highest or lowest, or null.
 * It goes by a cell's `value`, but cells that read alike are equal. One that
 * `isUnsure` gets no mark, and no other takes the mark that would have been its.
 */
export function extremesOf(cells) {
  const shown = ({ text, spoken }) => text ?? spoken;
  const figures = cells
    .filter(({ value }) => Number.isFinite(value))
    .sort((a, b) => a.value - b.value);
  const sure = figures.filter(({ isUnsure }) => !isUnsure);
  if (new Set(sure.map(shown)).size < 2) return cells.map(() => null);

  const ends = { lowest: figures[0], highest: figures.at(-1) };
  const words = figures.length === 2 ? WORDS.two : WORDS.more;
  return cells.map((cell) => {
    const end = Object.keys(ends).find((it) => shown(ends[it]) === shown(cell));
    return end && sure.includes(cell) ? { end, word: words[end] } : null;
  });
}
