// Web Audio, since Safari lets an <audio> element start only from a tap, and a
// scan is none.
import { Asset } from 'expo-asset';

let speaker;
let sounds;
let playing;

// A page may sound once it was touched. What waited for that is old news.
function wake() {
  if (speaker.state === 'running') return;
  playing?.stop();
  speaker.resume();
}

async function load(file) {
  const response = await fetch(Asset.fromModule(file).uri);
  return speaker.decodeAudioData(await response.arrayBuffer());
}

export function loadSounds(files) {
  if (sounds) return;
  // Otherwise an iPhone's silent switch mutes them.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  speaker = new AudioContext();
  sounds = new Map(
    Object.entries(files).map(([name, file]) => [
      name,
      load(file).catch(() => null),
    ]),
  );
  window.addEventListener('pointerup', wake, true);
  window.addEventListener('keydown', wake, true);
}

export async function playSound(name) {
  const buffer = await sounds.get(name);
  speaker.resume();
  playing?.stop();
  playing = new AudioBufferSourceNode(speaker, { buffer });
  playing.connect(speaker.destination);
  playing.start();
}
