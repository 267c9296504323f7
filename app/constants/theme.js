const light = {
  page: '#F3F4F8',
  card: '#FFFFFF',
  line: '#D5D5DE',
  ink: '#110E11',
  muted: '#5D5C72',
  hero: '#110E11',
  raised: '#2E2A30',
  snow: '#FFFFFF',
  haze: '#C1C0C8',
  night: '#110E11',
  accent: '#F87627',
  link: '#A8430A',
  danger: '#C01010',
  good: '#0B7A35',
  caution: '#FFC42E',
  bad: '#C01010',
  neutral: '#55546A',
  sea: '#CBDCEB',
  land: '#FBFAF6',
};

const dark = {
  ...light,
  page: '#110E11',
  card: '#221E24',
  line: '#48434C',
  ink: '#F3F4F8',
  muted: '#B4B2C0',
  hero: '#2E2A30',
  raised: '#48434C',
  link: '#FF9A5C',
  danger: '#FF8F8F',
  sea: '#16202B',
  land: '#332F36',
};

/** Each name is a Tailwind colour too. LOOK.md says what each is for. */
export const PALETTES = { light, dark };

/** For the covers drawn for events that have none; the same in light and dark. */
export const COVER_PALETTES = [
  ['#110E11', '#F87627', '#FBE8D3', '#7A2E12'],
  ['#12304F', '#F87627', '#F6E7CF', '#3E7CB1'],
  ['#0F3B36', '#F2B544', '#F4EEDC', '#2E8573'],
  ['#3A1740', '#F8895B', '#FBDCD5', '#A23E6E'],
  ['#1D1B4B', '#FFC42E', '#E8E4FB', '#5B54C7'],
  ['#5A1A1A', '#F4A259', '#FBEBD7', '#C8452F'],
];

/** From this width a screen that is used at a desk spreads out. */
export const WIDE_FROM = 1000;
