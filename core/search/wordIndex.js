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

/** Every word of the search keys and the rows that hold it, as text. Made at import. */
export function packWordIndex(keys) {
  const rowsByWord = new Map();
  keys.forEach((key, row) => {
    const words = key.split(' ');
    // The first part is the fame, not a word.
    for (let at = 1; at < words.length; at += 1) {
      const word = words[at];
      if (word.length < 2) continue;
      const rows = rowsByWord.get(word);
      if (rows) rows.push(row);
      else rowsByWord.set(word, [row]);
    }
  });
  return JSON.stringify(
    [...rowsByWord].map(([word, rows]) => [word, JSON.stringify(rows)])
  );
}

export function openWordIndex(packed) {
  const rowsByWord = new Map(JSON.parse(packed));
  // One string, because the engine scans it far faster than a loop could.
  const vocabulary = ` ${[...rowsByWord.keys()].join(' ')} `;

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

  return {
    hasWord: (word) => rowsByWord.has(word),
    hasPrefix: (prefix) =>
      rowsByWord.has(prefix) || vocabulary.includes(` ${prefix}`),

    /** The rows with a word that starts with `prefix`, in order. */
    rowsWithPrefix(prefix) {
      const rows = wordsHolding(` ${prefix}`).flatMap((word) =>
        JSON.parse(rowsByWord.get(word))
      );
      return [...new Set(Uint32Array.from(rows).sort())];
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
