import { check } from '../../../rules/fields.js';
import { malformed } from '../../platform/errors.js';

/** Answers cast by `schema`, or a refusal that names each field under `path`. */
export function checkAnswers(schema, answersByPath) {
  const problems = {};
  const values = answersByPath.map(([path, answers]) => {
    const { value, fields = {} } = check(schema, answers ?? {});
    for (const [questionId, problem] of Object.entries(fields)) {
      problems[`${path}.${questionId}`] = problem;
    }
    return value;
  });
  if (Object.keys(problems).length > 0) throw malformed(problems);
  return values;
}
