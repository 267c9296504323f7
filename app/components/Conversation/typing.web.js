/** With a real keyboard Enter sends, and Shift+Enter starts a new line. */
export const typingProps = send => ({
  rows: 1,
  style: { minHeight: 48, maxHeight: 132, fieldSizing: 'content' },
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (!window.matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    send();
  },
});
