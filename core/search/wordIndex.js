/** True if one added, lost, changed or swapped letter turns `a` into `b`. */
function isOneEditApart(a, b) {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  return (
    a.slice(at + 1) === b.slice(at + 1) ||
    (a[at] === b[at + 1] &&
      a[at + 1] === b[at] &&
      a.slice(at + 2) === b.slice(at + 2))
  );
}

const START_LENGTH = 3;

/**
 * The words of the search keys, and the rows in which a word has each start, as
 * text. The words are one string, which the engine scans faster than a loop could.
 */
export function packWordIndex(keys) {
  const words = new Set();
  const rowsByStart = new Map();
  keys.forEach((key, row) => {
    // The first part is the fame, not a word.
    for (const word of key.split(' ').slice(1)) {
      if (word.length > 1) words.add(word);
      if (word.length < START_LENGTH) continue;
      const start = word.slice(0, START_LENGTH);
      if (!rowsByStart.has(start)) rowsByStart.set(start, new Set());
      rowsByStart.get(start).add(row);
    }
  });
  return {
    vocabulary: ` ${[...words].join(' ')} `,
    starts: JSON.stringify(
      [...rowsByStart].map(([start, rows]) => [
        start,
        JSON.stringify([...rows]),
      ])
    ),
  };
}

export function openWordIndex({ vocabulary, starts }) {
  const rowsByStart = new Map(JSON.parse(starts));

  function wordsHolding(fragment) {
    const words = [];
    let at = vocabulary.indexOf(fragment);
    while (at >= 0) {
      const end = vocabulary.indexOf(' ', at + 1);
      words.push(vocabulary.slice(vocabulary.lastIndexOf(' ', at) + 1, end));
      at = vocabulary.indexOf(fragment, end);
    }
    return words;
  }

  const byStart = new Map();

  return {
    hasWord: (word) => vocabulary.includes(` ${word} `),
    hasPrefix: (prefix) => vocabulary.includes(` ${prefix}`),

    wordsStarting(start) {
      if (!byStart.has(start)) byStart.set(start, wordsHolding(` ${start}`));
      return byStart.get(start);
    },

    /** The rows, in order, with a word that starts as `typed` does. Null if it is too short to tell. */
    rowsStartingLike(typed) {
      if (typed.length < START_LENGTH) return null;
      return JSON.parse(rowsByStart.get(typed.slice(0, START_LENGTH)) ?? '[]');
    },

    /** Words one typo away from `typed`, or, if it is unfinished, whose start is. */
    wordsNear(typed, { unfinished }) {
      // One typo leaves whole what lies on one side of the middle letter.
      const middle = Math.floor(typed.length / 2);
      const candidates = new Set([
        ...wordsHolding(` ${typed.slice(0, middle)}`),
        ...wordsHolding(typed.slice(middle + 1) + (unfinished ? '' : ' ')),
      ]);
      return [...candidates].filter(
        (word) =>
          isOneEditApart(typed, word) ||
          (unfinished &&
            word.length > typed.length &&
            [-1, 0, 1].some((extra) =>
              isOneEditApart(typed, word.slice(0, typed.length + extra))
            ))
      );
    },
  };
}
