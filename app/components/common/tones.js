/** For each outcome colour: its fill, and the text and icon that read on it. */
export const TONES = {
  good: { fill: 'bg-good', text: 'text-snow', color: 'snow' },
  caution: { fill: 'bg-caution', text: 'text-night', color: 'night' },
  bad: { fill: 'bg-bad', text: 'text-snow', color: 'snow' },
  neutral: { fill: 'bg-neutral', text: 'text-snow', color: 'snow' },
  accent: { fill: 'bg-accent', text: 'text-night', color: 'night' },
};

/** A ticket's status has one colour, for its holder and for the organizer. */
export const STATUS_TONES = {
  valid: 'neutral',
  checked_in: 'good',
  cancelled: 'bad',
};
