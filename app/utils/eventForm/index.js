export { isReadAsUtc, readValues } from './body';
export { errorsOf, isWithin, stepsOf } from './errors';
export { mergeValues, restoreRefused } from './merge';
export { blankRow, blankValues, valuesOf } from './values';
