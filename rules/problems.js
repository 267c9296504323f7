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
  not_address: '“{{limit}}” is not an e-mail address.',
  not_uuid: 'Must be a UUID.',
  not_time: 'Use an ISO 8601 time with its zone.',
  not_option: 'Choose one of: {{limit}}.',
  bad_character: 'This holds a character that cannot be stored.',
  not_timezone: 'Use a time zone like Europe/Madrid.',
  skipped_time: 'The clocks change that day and skip this time.',
  ends_before_start: 'The end must come after the start.',
  over_a_year: 'An event can last a year at most.',
  not_clock_time: 'Use a time of day like 04:00.',
  name_taken: '“{{limit}}” is there twice. Give each its own name.',
  none_chosen: 'Choose at least one.',
  above_total:
    'This is more than a ticket gets in all. Raise “Per ticket” too.',
  unknown_level: 'This names a level that the event does not have.',
  unknown_question: 'This names a question that the event does not have.',
  id_taken: 'This id is already in use.',
  unknown_item: 'This names an item that the event does not have.',
  unknown_place:
    'This place was not found. Name a city nearby, or set the point on the map.',
  ambiguous_place:
    'Several cities have this name. Add its country or state, or set the point on the map.',
  unknown_picture: 'This picture is not on the server. Upload it again.',
  below_sold: '{{limit}} are taken already, so it cannot be lower.',
  level_has_tickets: '{{limit}} has tickets, so it cannot be removed.',
  event_has_tickets: 'An event with tickets cannot become a draft again.',
  item_handed_out:
    '{{limit}} was handed out already, so it cannot be removed or lowered.',
  station_in_use:
    '{{limit}} has been used. It cannot be removed, and can only change from one entry to more.',
  would_raise_flags:
    'Scans that were right when they were made would become wrong, so this cannot change now.',
  too_many_removed:
    'An event keeps at most {{limit}} removed questions with their answers.',
};

export const describeProblem = ({ problem, limit }) =>
  PROBLEMS[problem].replace('{{limit}}', () => limit);
