// Runs in the page, before the app, and does what remote.js asks of it.
const orders = {
  text: () => document.body.innerText,
  hasOfflineCopy: () => Boolean(navigator.serviceWorker.controller),
  reload: () => setTimeout(() => window.location.reload()) && true,
  tap(name) {
    const button = [...document.querySelectorAll('button')].findLast(
      it => (it.ariaLabel ?? it.lastChild?.textContent) === name,
    );
    button?.click();
    return Boolean(button);
  },
};

const blobOf = async dataUrl => (await fetch(dataUrl)).blob();

// No page may choose a file, so this one stands in for the system's picker.
let picked;
orders.choosePicture = async dataUrl => {
  picked = new DataTransfer();
  picked.items.add(
    new File([await blobOf(dataUrl)], 'qr.png', { type: 'image/png' }),
  );
};
document.addEventListener(
  'click',
  event => {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    event.target.files = picked.files;
    event.target.dispatchEvent(new Event('change'));
  },
  true,
);

// The camera is a canvas, whose stream the app reads as it would a real one's.
const canvas = Object.assign(document.createElement('canvas'), {
  width: 640,
  height: 480,
});
const pen = canvas.getContext('2d');
let inView;
setInterval(() => {
  pen.fillRect(0, 0, canvas.width, canvas.height);
  if (inView) pen.drawImage(inView, 0, 0);
}, 100);
orders.holdUp = async dataUrl => {
  inView = await createImageBitmap(await blobOf(dataUrl));
};
MediaDevices.prototype.getUserMedia = async () => canvas.captureStream(10);

const remote = new WebSocket(document.currentScript.dataset.remote);
const send = message => remote.send(JSON.stringify(message));
remote.onmessage = async ({ data }) => {
  const { id, name, value } = JSON.parse(data);
  send({ id, result: await orders[name](value) });
};
window.addEventListener(
  'error',
  ({ error }) => error && send({ crash: `${error}\n${error.stack}` }),
);

if (!localStorage.getItem('persist:foyer')) {
  const stored = JSON.parse(document.currentScript.dataset.stored);
  Object.entries(stored).forEach(entry => localStorage.setItem(...entry));
}
