// Only a browser is sent back from a provider with a reply in its address.
export const providerReply = null;
