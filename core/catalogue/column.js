/*
 * Many values of one shape, as JSON that says each key and each repeated text once,
 * and from which a run of them can be read without the rest. A packed column is:
 *
 * [values]          as they are
 * {gaps, rest}      a character for each value: `.` null, `-` absent, `+` in `rest`
 * {lengths, items}  lists, end to end
 * {keys}            objects, as a column for each key
 * {kinds, picks}    each distinct value once, and which of them each value is
 * {joined}          texts, with no quotes to escape when the JSON is itself quoted
 */
const SEPARATOR = '^';

const isText = (value) => typeof value === 'string';
const isPresent = (value) => value !== null && value !== undefined;
const isObject = (value) => value?.constructor === Object;
const gapMark = (value) =>
  value === null ? '.' : value === undefined ? '-' : '+';

function packScalars(values) {
  if (values.every((value) => typeof value === 'number')) return values;
  const kinds = [...new Set(values)];
  if (kinds.length * 2 <= values.length) {
    const places = new Map(kinds.map((kind, place) => [kind, place]));
    return {
      kinds: packScalars(kinds),
      picks: values.map((value) => places.get(value)),
    };
  }
  return values.every((value) => isText(value) && !value.includes(SEPARATOR))
    ? { joined: values.join(SEPARATOR) }
    : values;
}

export function packColumn(values) {
  if (!values.every(isPresent)) {
    const rest = packColumn(values.filter(isPresent));
    return { gaps: values.map(gapMark).join(''), rest };
  }
  if (values.length === 0) return values;
  if (values.every(Array.isArray)) {
    return {
      lengths: values.map(({ length }) => length),
      items: packColumn([].concat(...values)),
    };
  }
  if (!values.every(isObject)) return packScalars(values);
  const names = new Set();
  for (const value of values)
    for (const name in value) if (value[name] !== undefined) names.add(name);
  return {
    keys: Object.fromEntries(
      [...names].map((name) => [
        name,
        packColumn(values.map((value) => value[name])),
      ])
    ),
  };
}

const countPresent = (gaps) => gaps.split('+').length - 1;
const sum = (numbers) => numbers.reduce((total, one) => total + one, 0);

function readWithGaps({ gaps, rest }, from, to) {
  const marks = gaps.slice(from, to);
  const start = countPresent(gaps.slice(0, from));
  const present = readColumn(rest, start, start + countPresent(marks));
  let next = 0;
  return marks
    .split('')
    .map((mark) =>
      mark === '+' ? present[next++] : mark === '.' ? null : undefined
    );
}

function readLists({ lengths, items }, from, to) {
  const wanted = lengths.slice(from, to);
  const start = sum(lengths.slice(0, from));
  const all = readColumn(items, start, start + sum(wanted));
  let next = 0;
  return wanted.map((length) => all.slice(next, (next += length)));
}

function readObjects({ keys }, from, to) {
  const objects = Array.from({ length: to - from }, () => ({}));
  for (const name in keys) {
    readColumn(keys[name], from, to).forEach((value, at) => {
      if (value !== undefined) objects[at][name] = value;
    });
  }
  return objects;
}

/** The values from place `from` up to, but not including, `to`. */
export function readColumn(column, from, to) {
  if (Array.isArray(column)) return column.slice(from, to);
  if ('gaps' in column) return readWithGaps(column, from, to);
  if ('lengths' in column) return readLists(column, from, to);
  if ('keys' in column) return readObjects(column, from, to);
  if ('joined' in column) return column.joined.split(SEPARATOR).slice(from, to);
  const kinds = readColumn(column.kinds, 0);
  return column.picks.slice(from, to).map((pick) => kinds[pick]);
}
