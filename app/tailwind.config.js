const nativewind = require('nativewind/preset');
const { PALETTES } = require('./constants/theme');

const mapPalette = (palette, toEntry) =>
  Object.fromEntries(Object.entries(palette).map(toEntry));
const variables = palette =>
  mapPalette(palette, ([name, colour]) => [`--${name}`, colour]);

module.exports = {
  content: ['./{screens,components,navigation}/**/*.{js,jsx}'],
  presets: [nativewind],
  theme: {
    extend: {
      colors: mapPalette(PALETTES.light, ([name]) => [name, `var(--${name})`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(PALETTES.dark),
        },
      }),
  ],
};
