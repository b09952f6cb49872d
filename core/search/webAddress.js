const EDU_HOST = /([a-z0-9-]+\.)+edu\b/;
const FRONT_DOOR = /^(www\d?|web|home|new)$/;
const OTHER_ADDRESS =
  /(?:https?:\/\/)?(?:www\.)?([a-z0-9-]+)\.(?:com|org|net)\b\S*/i;

/** ["hunter", "cuny"] from "https://www.hunter.cuny.edu/apply". Empty without such an address. */
export function siteWords(text) {
  if (!/\.edu/i.test(text)) return [];
  const [host = ''] = text.toLowerCase().match(EDU_HOST) ?? [];
  return host
    .split(/[.-]/)
    .slice(0, -1)
    .filter((label) => label !== '' && !FRONT_DOOR.test(label));
}

/** The text with an address cut down to its name, which is often the college's too. */
export const withoutAddress = (text) =>
  siteWords(text).at(-1) ?? text.replace(OTHER_ADDRESS, '$1');
