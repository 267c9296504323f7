// What the organizer is told of an import, before and after.
import { IMPORT_LIMITS } from '../../../../rules/import.js';
import { MAX_PARTY } from '../../../../rules/guests.js';
import {
  MAX_ANSWER_LENGTH,
  MAX_NAME_LENGTH,
} from '../../../../rules/registrations.js';
import { translate } from '../../../platform/texts.js';
import { fold } from './words.js';

// The counts are always whole.
const MAX_SKIPPED_LISTED = 10_000;
const MAX_PROBLEMS_LISTED = 1000;

const MAPPABLE = ['unknown_level', 'unknown_option', 'unknown_payment'];
const LIMITS = {
  long_name: MAX_NAME_LENGTH,
  bad_answer: MAX_ANSWER_LENGTH,
  bad_quantity: MAX_PARTY,
};

function countsBy(rows, key) {
  const counts = {};
  for (const row of rows) counts[row[key]] = (counts[row[key]] ?? 0) + 1;
  return counts;
}

/** Each value that needs mapping, once. */
function unknownValues(problems) {
  const byKey = new Map();
  const bySpelling = new Map();
  for (const { error, field, value } of problems) {
    if (bySpelling.size >= IMPORT_LIMITS.values) break;
    if (field && MAPPABLE.includes(error)) {
      const spelling = `${field} ${value}`;
      if (!bySpelling.has(spelling)) {
        const key = fold(spelling);
        if (!byKey.has(key)) byKey.set(key, { field, value, lines: 0 });
        bySpelling.set(spelling, byKey.get(key));
      }
      bySpelling.get(spelling).lines += 1;
    }
  }
  return [...byKey.values()];
}

// Those who were imported before are the first to go from a long list.
function listedSkips(skipped) {
  if (skipped.length <= MAX_SKIPPED_LISTED) return skipped;
  const isOld = ({ reason }) => reason === 'already_imported';
  return [...skipped.filter(it => !isOld(it)), ...skipped.filter(isOld)]
    .slice(0, MAX_SKIPPED_LISTED)
    .sort((a, b) => a.line - b.line);
}

export const describeLines = ({ skipped, problems }, locale) => ({
  skipped: listedSkips(skipped),
  skippedCounts: countsBy(skipped, 'reason'),
  problems: problems.slice(0, MAX_PROBLEMS_LISTED).map(problem => ({
    ...problem,
    message: translate(locale, `import:problems.${problem.error}`, {
      ...problem,
      limit: LIMITS[problem.error],
    }),
  })),
  problemCounts: countsBy(problems, 'error'),
  unknownValues: unknownValues(problems),
});
