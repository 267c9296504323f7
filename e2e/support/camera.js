import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_A_SECOND = 30;
const PAPER = 220;
const INK = 30;
const MARGIN_MODULES = 4;

/** One grey byte a pixel: these texts' QR codes, side by side. */
function drawFrame(texts) {
  const frame = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  const place = WIDTH / texts.length;
  texts.forEach((text, index) => {
    const { modules } = QRCode.create([{ data: text, mode: 'byte' }], {
      errorCorrectionLevel: 'L',
    });
    const room = Math.min(place, HEIGHT) / (modules.size + 2 * MARGIN_MODULES);
    const scale = Math.min(Math.floor(room), 8);
    const side = modules.size * scale;
    const left = Math.floor(place * index + (place - side) / 2);
    const top = Math.floor((HEIGHT - side) / 2);
    for (let y = 0; y < side; y += 1) {
      for (let x = 0; x < side; x += 1) {
        if (modules.get(Math.floor(y / scale), Math.floor(x / scale))) {
          frame[(top + y) * WIDTH + left + x] = INK;
        }
      }
    }
  });
  return frame;
}

/** A PNG of these texts' QR codes. */
export const qrPicture = (...texts) =>
  sharp(drawFrame(texts), {
    raw: { width: WIDTH, height: HEIGHT, channels: 1 },
  })
    .png()
    .toBuffer();

/** Lets `soundsPlayed` hear this context's pages. `attachCamera` does it too. */
const listenForSounds = context =>
  context.addInitScript(() => {
    if (window.soundsPlayed) return;
    window.soundsPlayed = [];
    const urls = new WeakMap();
    const trace = (prototype, method, urlOf) => {
      const original = prototype[method];
      prototype[method] = async function traced(input) {
        const output = await original.call(this, input);
        urls.set(output, urlOf(this, input));
        return output;
      };
    };
    trace(Response.prototype, 'arrayBuffer', response => response.url);
    trace(BaseAudioContext.prototype, 'decodeAudioData', (_, file) =>
      urls.get(file),
    );
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function heard() {
      window.soundsPlayed.push(
        urls.get(this.buffer).match(/(\w+)\.\w+\.wav/)[1],
      );
      start.call(this);
    };
  });

/** The names of the signals that the page has played since it loaded. */
export const soundsPlayed = page => page.evaluate(() => window.soundsPlayed);

// Frames are handed on by reference: like a real camera, it leaves the page's
// thread free.
function installCamera(framesASecond) {
  if (!navigator.mediaDevices) return;
  let picture;
  async function load() {
    const png = await fetch(await window.cameraPicture());
    const bitmap = await createImageBitmap(await png.blob());
    picture?.close();
    picture = new window.VideoFrame(bitmap, { timestamp: 0 });
    window.cameraChangedAt = performance.now();
  }
  // In turn, or the picture of a camera that is opening could replace a later one.
  let loading = Promise.resolve();
  window.refreshCamera = () => {
    loading = loading.then(load, load);
    return loading;
  };
  navigator.mediaDevices.getUserMedia = async () => {
    await window.refreshCamera();
    const track = new window.MediaStreamTrackGenerator({ kind: 'video' });
    const frames = track.writable.getWriter();
    const timer = setInterval(() => {
      const timestamp = performance.now() * 1000;
      const frame = new window.VideoFrame(picture, { timestamp });
      // It fails once the track is stopped.
      frames.write(frame).catch(() => {
        frame.close();
        clearInterval(timer);
      });
    }, 1000 / framesASecond);
    return new MediaStream([track]);
  };
}

// The app takes a code to have left only after it has looked for a while, and
// does not count a stall. Neither does this.
async function watchForASecond() {
  let watched = 0;
  while (watched < 1000) {
    const start = performance.now();
    await new Promise(resolve => {
      document.querySelector('video')?.requestVideoFrameCallback?.(resolve);
      setTimeout(resolve, 300);
    });
    watched += Math.min(performance.now() - start, 100);
  }
}

/**
 * Gives a context a camera, before its page loads. `show(...texts)` holds QR
 * codes in front of it until the next `show` or `hide`. A code that comes back
 * first stays away for a second, as it would in a person's hand, and `takeAway`
 * waits as long. `showPicture(png)` holds up a picture on black.
 */
export async function attachCamera(context) {
  let picture;
  let held = [];
  const justLeft = new Set();
  const inEachPage = work =>
    Promise.all(context.pages().map(page => page.evaluate(work)));
  async function play(png, texts = []) {
    picture = `data:image/png;base64,${png.toString('base64')}`;
    for (const text of held) if (!texts.includes(text)) justLeft.add(text);
    held = texts;
    await inEachPage(() => window.refreshCamera?.());
  }
  async function letCodesLeave() {
    await inEachPage(watchForASecond);
    justLeft.clear();
  }
  async function show(...texts) {
    if (texts.some(text => justLeft.has(text))) await letCodesLeave();
    await play(await qrPicture(...texts), texts);
  }
  const showPicture = async png =>
    play(await sharp(png).resize(WIDTH, HEIGHT, { fit: 'contain' }).toBuffer());
  await show();
  await context.exposeFunction('cameraPicture', () => picture);
  await context.addInitScript(installCamera, FRAMES_A_SECOND);
  await listenForSounds(context);
  const hide = () => show();
  const takeAway = () => hide().then(letCodesLeave);
  return { show, showPicture, hide, takeAway };
}

/**
 * Chromium flags for a camera that plays a video file in a loop: each text's QR
 * for a second. A null is a second of nothing.
 */
export function qrVideoArgs(texts) {
  const rate = 10;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const frames = texts.flatMap(text => {
    const grey = drawFrame(text === null ? [] : [text]);
    const frame = Buffer.concat([Buffer.from('FRAME\n'), grey, noColour]);
    return Array(rate).fill(frame);
  });
  const folder = mkdtempSync(path.join(tmpdir(), 'foyer-video-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'camera.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${rate}:1 Ip A1:1 C420jpeg\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), ...frames]));
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}
