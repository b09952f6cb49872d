/** What a provider put in the fragment of the address that opened this page. */
export const providerReply = new URLSearchParams(location.hash.slice(1));

// It holds a token, which must not stay in the address bar or the history.
if (providerReply.has('state'))
  history.replaceState(null, '', location.pathname);
