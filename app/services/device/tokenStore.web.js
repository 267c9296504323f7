// The web has no secure store; a strict content security policy guards this.
const KEY = 'foyer.token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async token => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);

// Tabs share one session: when it ends in one, the others must not carry on.
window.addEventListener('storage', ({ key, oldValue }) => {
  if (key === KEY && oldValue) window.location.reload();
});
