import { replaceEqualDeep } from '@tanstack/react-query';

/** For `memo`: the door gives fresh objects that mostly say the same. */
export const sameProps = (before, after) =>
  replaceEqualDeep(before, after) === before;
