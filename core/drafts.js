// A draft holds the fields that were changed, and under `startedFrom` what was
// saved in each when its change began. If something else has been saved there
// since, the saved value stands, and the draft's is set aside for its author.

const isBlank = (value) => String(value ?? '').trim() === '';
const comparable = (value) => String(value).trim().toLowerCase();

/** Whether `whole` already says all that `part` does, as a finished sentence does its beginning. */
export const alreadySays = (whole, part) =>
  isBlank(part) || comparable(whole ?? '').startsWith(comparable(part));

export const bothTexts = (first, second) =>
  [first, second]
    .filter((text) => !isBlank(text))
    .map((text) => text.trim())
    .join('\n\n');

// Release 0.1.0 stored no starting point. Such a field stands only where it takes nothing away.
const stillStands = (saved, value, start) =>
  start === undefined ? alreadySays(value, saved) : start === (saved ?? null);

/** `{edits, setAside}`: the fields that still stand over `saved`, and a list of `{name, value}` that don't. */
export function readDraft(saved, draft = {}) {
  const { startedFrom = {}, setAside: earlier = [], ...fields } = draft;
  const edits = {};
  const overtaken = [...earlier];
  for (const [name, value] of Object.entries(fields)) {
    if (stillStands(saved[name], value, startedFrom[name])) edits[name] = value;
    else overtaken.push({ name, value });
  }
  const setAside = overtaken.filter(
    ({ name, value }) => !alreadySays(saved[name], value)
  );
  return { edits, setAside };
}

/** The reverse of readDraft. A draft that holds nothing is undefined. */
export function storedDraft(saved, { edits = {}, setAside = [] }) {
  const changed = Object.entries(edits).filter(
    ([name, value]) => (value ?? null) !== (saved[name] ?? null)
  );
  if (changed.length + setAside.length === 0) return undefined;
  const startedFrom = Object.fromEntries(
    changed.map(([name]) => [name, saved[name] ?? null])
  );
  return { ...Object.fromEntries(changed), startedFrom, setAside };
}

/** All that a draft holds in these fields, standing or set aside. */
export const textsOf = (draft = {}, names) =>
  names
    .flatMap((name) => [
      draft[name],
      ...(draft.setAside ?? [])
        .filter((version) => version.name === name)
        .map(({ value }) => value),
    ])
    .filter((text) => !isBlank(text))
    .map((text) => text.trim());

/**
 * What a form shows of a draft, and its ways to change it through `store`.
 * `choices` names the fields that are picked, not typed.
 */
export function draftOver(saved, draft, store, choices = []) {
  const { edits, setAside } = readDraft(saved, draft);
  const values = { ...saved, ...edits };
  const keep = (parts) => store(storedDraft(saved, parts));

  function offer(version) {
    const { name, value } = version;
    const settle = (changes) =>
      keep({
        edits: { ...edits, ...changes },
        setAside: setAside.filter((other) => other !== version),
      });
    return {
      name,
      value,
      choose: () => settle({ [name]: value }),
      keepBoth: () => settle({ [name]: bothTexts(values[name], value) }),
      discard: () => settle({}),
    };
  }

  return {
    values,
    edits,
    setAside: setAside.map(offer),
    change: (name, value) =>
      keep({ edits: { ...edits, [name]: value }, setAside }),
    /** What is left to store once the edits are saved or undone: words stay until they are dealt with. */
    remainder: storedDraft(saved, {
      setAside: setAside.filter(({ name }) => !choices.includes(name)),
    }),
  };
}
