import { IMPORT_FIELDS, answerField } from '../../../../rules/import.js';
import { pluck } from '../../../platform/database/rows.js';
import { Refusal, malformed } from '../../../platform/errors.js';
import { startSubprocess } from '../../../platform/subprocess.js';
import { translate } from '../../../platform/texts.js';
import { IMPORTS, LARGE_IMPORTS, spend } from '../allowance.js';
import { applyPlan } from './apply.js';
import { createPlanner } from './plan.js';
import { fileRefusals } from './refusals.js';
import { describeLines } from './report.js';

const LIST_PROCESS = new URL('listProcess.js', import.meta.url);
const TICKETS_PER_TURN = 500;
const MAX_USUAL_IMPORT = 5000;
const SAMPLE_SIZE = 3;

function checkOptions({ levels, questions }, { levelId, columns }) {
  const fields = [null, ...IMPORT_FIELDS, ...questions.map(answerField)];
  const at = columns.findIndex(({ field }) => !fields.includes(field));
  if (at >= 0) {
    throw malformed({ [`columns[${at}].field`]: { problem: 'invalid' } });
  }
  if (!levels.some(({ id }) => id === (levelId ?? id))) {
    throw malformed({ levelId: { problem: 'unknown_level' } });
  }
}

async function makePlan(db, input) {
  const tooLarge = fileRefusals(input.locale)('too_complex');
  const reader = startSubprocess(LIST_PROCESS, tooLarge);
  try {
    const layout = await reader.call('open', input);
    const { plan, add } = createPlanner(db, input.event, input.options);
    const next = () => reader.call('next', TICKETS_PER_TURN);
    let entries = await next();
    while (entries.length > 0) {
      [entries] = await Promise.all([next(), add(entries)]);
    }
    return { layout, plan };
  } finally {
    reader.close();
  }
}

/**
 * Previews or imports a file. `request.event` has its levels and questions, and
 * `onProgress` hears `{ done, total }` while tickets are stored.
 */
export async function importList(services, request, upload, onProgress) {
  const { user } = request;
  const { file, isLarge, options } = upload;
  const questions = request.event.questions.filter(({ removed }) => !removed);
  const event = { ...request.event, questions };
  checkOptions(event, options);
  const { locale } = user;
  const input = { file, event, options, locale };
  const { layout, plan } = await makePlan(services.db, input);

  const guests = plan.orders.flatMap(({ attendees }) => attendees);
  const preview = {
    ...layout,
    added: guests.length,
    updated: plan.updates.length,
    unchanged: plan.unchanged,
    refunded: plan.refunded.size,
    cancelled: 0,
    sample: plan.orders.slice(0, SAMPLE_SIZE).map(order => {
      const [{ name, email, answers }] = order.attendees;
      const { levelId, paymentStatus } = order;
      return { name, email, answers, levelId, paymentStatus };
    }),
    ...describeLines(plan, locale),
  };
  if (!options.apply) {
    const addresses = pluck(guests, 'email');
    const mail = await services.mailQueue.forecast(user, addresses);
    return { ...preview, mail };
  }
  if (plan.problems.length > 0 && !options.skipProblems) {
    const message = translate(locale, 'import:nothingStored', {
      first: preview.problems[0].message,
    });
    throw new Refusal(422, 'import_problems', message).with({
      ...preview,
      added: 0,
      updated: 0,
    });
  }

  const cancelling = options.cancelRefunded ? preview.refunded : 0;
  const total = preview.added + preview.updated + cancelling;
  const limit = isLarge || total > MAX_USUAL_IMPORT ? LARGE_IMPORTS : IMPORTS;
  if (total > 0) await spend(services, user, limit);
  let done = 0;
  const { problems, ...counts } = await applyPlan(
    services,
    request,
    plan,
    options,
    size => {
      done += size;
      onProgress({ done, total });
    },
  );
  plan.problems = plan.problems.concat(problems);
  return { ...preview, ...counts, ...describeLines(plan, locale) };
}
