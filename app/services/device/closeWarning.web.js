/** Has the browser ask before a reload or a close, until the result is called. */
export function warnBeforeClosing() {
  const warn = event => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
