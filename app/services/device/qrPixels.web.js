let pen;

/** A video frame's or a bitmap's pixels, scaled down to `longestSide`. */
export function pixelsOf(image, longestSide) {
  pen ??= (
    globalThis.OffscreenCanvas
      ? new OffscreenCanvas(1, 1)
      : document.createElement('canvas')
  ).getContext('2d', { willReadFrequently: true });
  // A camera's frame has a display size, and a picture a plain one.
  const size = [
    image.displayWidth ?? image.width,
    image.displayHeight ?? image.height,
  ];
  const scale = Math.min(1, longestSide / Math.max(...size));
  const [width, height] = size.map(side => Math.ceil(side * scale));
  if (pen.canvas.width !== width || pen.canvas.height !== height) {
    Object.assign(pen.canvas, { width, height });
  }
  // Black on a transparent ground would read as all black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}
