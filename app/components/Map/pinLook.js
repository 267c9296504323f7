export const PIN_SIZE = 44;

/** The classes of a marker's disc and of its number, on every surface. */
export const pinClasses = ({ text }) => ({
  disc: `flex items-center justify-center rounded-full border-night bg-accent ${text ? 'h-11 w-11 border-2' : 'h-6 w-6 border-4'}`,
  number: 'text-sm font-bold text-night',
});

/** The dot that stands for the user's position. */
export const HERE_SIZE = 20;
export const HERE_CLASSES = 'h-5 w-5 rounded-full border-4 border-snow bg-good';
