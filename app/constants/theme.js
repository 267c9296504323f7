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
