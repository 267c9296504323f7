// Writes app/assets/sounds from the notes in rules/signals.js.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { REST_MS, SIGNALS } from '../rules/signals.js';
import { ROOT } from './shell.js';

const SAMPLES_PER_MS = 16;
const RATE = SAMPLES_PER_MS * 1000;
const FADE_SAMPLES = 6 * SAMPLES_PER_MS;

function note([hertz, ms]) {
  const length = ms * SAMPLES_PER_MS;
  return Array.from({ length: length + REST_MS * SAMPLES_PER_MS }, (_, at) => {
    const angle = (2 * Math.PI * hertz * at) / RATE;
    // The overtone carries a low note through a phone's small speaker.
    const wave = Math.sin(angle) + Math.sin(3 * angle) / 3;
    const fade = Math.min(at, length - at, FADE_SAMPLES) / FADE_SAMPLES;
    return Math.round(wave * Math.max(fade, 0) * 32000);
  });
}

const bytes = (Type, ...values) => Buffer.from(Type.from(values).buffer);
const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from(name),
    bytes(Uint32Array, body.length),
    body,
  ]);
};

/** One channel of 16-bit PCM. */
const wav = samples =>
  chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk(
      'fmt ',
      bytes(Uint16Array, 1, 1),
      bytes(Uint32Array, RATE, RATE * 2),
      bytes(Uint16Array, 2, 16),
    ),
    chunk('data', bytes(Int16Array, ...samples)),
  );

for (const [name, notes] of Object.entries(SIGNALS)) {
  const file = path.join(ROOT, `app/assets/sounds/${name}.wav`);
  writeFileSync(file, wav(notes.flatMap(note)));
}
