// The web has no secure store; a strict content security policy guards this.
const KEY = 'foyer.token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async token => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);
