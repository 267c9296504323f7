export { default as AttendeesStep } from './AttendeesStep';
export { default as LevelStep } from './LevelStep';
export { default as Progress } from './Progress';
export { default as StepButtons } from './StepButtons';
export { default as SummaryStep } from './SummaryStep';
