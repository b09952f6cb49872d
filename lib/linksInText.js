import { tokenize } from 'linkifyjs';

const SAFE = /^(https?|mailto):/i;

/** Text as pieces, `{text, url?}`. Only web and email addresses get a `url`. */
export const splitAtLinks = (text) =>
  tokenize(text).map((token) => {
    const url = token.isLink && token.toHref('https');
    return { text: token.toString(), ...(SAFE.test(url) && { url }) };
  });
