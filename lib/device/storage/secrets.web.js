// A browser has no keychain. The content security policy guards this storage.
export const readSecret = async (key) => localStorage.getItem(key);

export const writeSecret = async (key, value) =>
  value ? localStorage.setItem(key, value) : localStorage.removeItem(key);
