/** Settles once the next frame is drawn. A timer alone may run before it. */
export const nextPaint = () =>
  new Promise(resolve => {
    globalThis.requestAnimationFrame(() => setTimeout(resolve));
  });
