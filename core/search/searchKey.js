// A college's `search` field: all that a query is matched against, in one
// string. Every word has a space on each side, so `includes` finds its start.

const packPhrases = (phrases) =>
  phrases.length === 0 ? '' : ` ${phrases.join(' , ')} `;
const unpackPhrases = (part) => part.trim().split(' , ').filter(Boolean);

export const packSearchKey = ({
  fame,
  name,
  nicknames,
  aliases,
  place,
  site,
}) =>
  [
    Math.round(fame * 100),
    ` ${name} `,
    packPhrases(nicknames),
    packPhrases(aliases),
    ` ${place} `,
    site && ` ${site} `,
  ].join('|');

/** Text that a key holds only if this is the college's whole name or alias. */
export const wholeNameMark = (phrase) => `| ${phrase} |`;

export const fameIn = (key) => parseInt(key, 10) / 100;

export function unpackSearchKey(key) {
  const [, name, nicknames, aliases, place, site] = key.split('|');
  return {
    fame: fameIn(key),
    name: name.trim(),
    nicknames: unpackPhrases(nicknames),
    aliases: unpackPhrases(aliases),
    place: place.trim(),
    site: site.trim(),
  };
}
