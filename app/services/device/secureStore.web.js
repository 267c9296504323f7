// The web has no secure store; a strict content security policy guards this.
export const readSecret = async key => localStorage.getItem(key);
export const writeSecret = async (key, value) =>
  localStorage.setItem(key, value);
