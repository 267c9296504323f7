// Draws Foyer's icon, an open door, in every size that is needed.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './shell.js';

const NIGHT = '#110E11';
const ORANGE = '#F87627';
const LEAF = 'M-25-22L9-31V31L-25 22Z';
const KNOB = 'M-3 1a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0-6.4 0Z';
const FRAME = 'M12-24H27V24H12V19H22V-19H12Z';

// Launchers crop an icon to their own shape, so each has its own margin.
const svg = ({ scale, ground = NIGHT, radius = 0 }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ground}"/>
  <path d="${LEAF}${KNOB}${FRAME}" fill="${ORANGE}" fill-rule="evenodd" transform="scale(${scale})"/>
</svg>
`;

const inApp = file => path.join(ROOT, 'app', file);
function writePng(file, side, look) {
  const image = sharp(Buffer.from(svg(look)), { density: side }).resize(side);
  // The App Store refuses an icon with an alpha channel.
  return (look.ground ? image : image.removeAlpha()).toFile(inApp(file));
}

writeFileSync(inApp('public/favicon.svg'), svg({ scale: 1.3, radius: 22 }));
await writePng('public/icon-192.png', 192, { scale: 1.1 });
await writePng('public/icon-512.png', 512, { scale: 1.1 });
await writePng('assets/icons/icon.png', 1024, { scale: 1.1 });
await writePng('assets/icons/adaptive.png', 1024, {
  scale: 0.75,
  ground: 'none',
});
