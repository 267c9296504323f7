/** What can be wrong with a field: a stable word, and its English sentence. */
export const PROBLEMS = {
  required: 'Fill this in.',
  wrong_type: 'Must be of type {{limit}}.',
  invalid: 'This is not valid.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use at most {{limit}} characters.',
  too_small: 'Must be at least {{limit}}.',
  too_large: 'Must be at most {{limit}}.',
  too_few: 'Add at least {{limit}}.',
  too_many: 'Add at most {{limit}}.',
  not_whole: 'Use a whole number.',
  not_number: 'Use a number.',
  not_email: 'Use an address like name@example.com.',
  not_uuid: 'Must be a UUID.',
  not_time: 'Use an ISO 8601 time with its zone.',
  not_option: 'Choose one of: {{limit}}.',
  bad_character: 'This holds a character that cannot be stored.',
};

export const describeProblem = ({ problem, limit }) =>
  PROBLEMS[problem].replace('{{limit}}', () => limit);
