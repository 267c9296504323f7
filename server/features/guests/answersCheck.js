// An export carries a short hash of each answer. When the file comes back, it
// tells the cells that were filled in from those that have only grown old.
import { hash } from 'node:crypto';

const hashOf = (questionId, answer) =>
  hash('sha256', questionId + answer.trim().normalize()).slice(0, 6);

// The letter keeps a spreadsheet from taking it for a number.
export const answersCheck = answers =>
  Object.entries(answers)
    .map(([questionId, answer]) => `x${hashOf(questionId, answer)}`)
    .join('');

export const wasExported = (check, questionId, answer) =>
  check.includes(`x${hashOf(questionId, answer)}`);
