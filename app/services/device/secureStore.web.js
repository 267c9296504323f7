// The web has no secure store; a strict content security policy guards this.
export const readSecret = async key => localStorage.getItem(key);
export const writeSecret = async (key, value) =>
  localStorage.setItem(key, value);
export const eraseSecret = async key => localStorage.removeItem(key);

/** Reloads the page when another tab replaces or erases this secret. */
export const reloadWhenReplaced = watched =>
  window.addEventListener('storage', ({ key, oldValue }) => {
    if (key === watched && oldValue) window.location.reload();
  });
