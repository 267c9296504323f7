export { default as About } from './About';
export { default as Actions } from './Actions';
export { default as Headline } from './Headline';
export { default as Levels } from './Levels';
export { default as News } from './News';
export { default as Payment } from './Payment';
export { default as Schedule } from './Schedule';
export { default as Venue } from './Venue';
