import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COVER_PALETTES } from '../../constants/theme';

const COLUMNS = 6;
const ROWS = 3;
// Each fills a square of 10 by 10.
const MOTIFS = [
  'M0 0H10A10 10 0 0 1 0 10Z',
  'M0 10V5A5 5 0 0 1 10 5V10Z',
  'M0 0A5 5 0 0 0 10 0ZM0 5A5 5 0 0 0 10 5Z',
  'M0 10A10 10 0 0 1 10 0A10 10 0 0 1 0 10Z',
  'M2 5A3 3 0 0 1 8 5A3 3 0 0 1 2 5Z',
  'M5 0A5 5 0 0 0 10 5A5 5 0 0 0 5 10A5 5 0 0 0 0 5A5 5 0 0 0 5 0Z',
];
const PRIME = 2 ** 31 - 1;

/** Rolls whole numbers below `sides`: the same ones for the same text. */
function diceFor(text) {
  let state = [...text].reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % PRIME,
    1,
  );
  return sides => {
    state = (state * 48_271) % PRIME;
    return Math.floor((state / PRIME) * sides);
  };
}

/** A mosaic that fills its parent, and is always the same for one `seed`. */
function DrawnCover({ seed }) {
  const roll = diceFor(seed);
  const palette = COVER_PALETTES[roll(COVER_PALETTES.length)];
  const [dark, , , middle] = palette;
  const tiles = Array.from({ length: COLUMNS * ROWS }, (_, at) => {
    const ground = roll(3) ? dark : middle;
    const inks = palette.filter(colour => colour !== ground);
    return {
      x: (at % COLUMNS) * 10,
      y: Math.floor(at / COLUMNS) * 10,
      ground,
      ink: inks[roll(inks.length)],
      motif: MOTIFS[roll(MOTIFS.length)],
      turn: roll(4) * 90,
    };
  });
  // A list draws several covers at once, so each has few elements.
  const squares = tiles
    .filter(({ ground }) => ground === middle)
    .map(({ x, y }) => `M${x} ${y}h10v10h-10Z`);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${COLUMNS * 10} ${ROWS * 10}`}
      preserveAspectRatio="xMidYMid slice"
      style={{ backgroundColor: dark }}
    >
      <Path d={squares.join('')} fill={middle} />
      {tiles.map(({ x, y, ink, motif, turn }) => (
        <Path
          key={`${x} ${y}`}
          d={motif}
          fill={ink}
          transform={`translate(${x} ${y}) rotate(${turn} 5 5)`}
        />
      ))}
    </Svg>
  );
}

export default memo(DrawnCover);
