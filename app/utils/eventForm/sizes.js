// An item's one list of sizes makes both its variants and its question's options.
import { nameKey } from '../../../rules/eventClashes';
import i18next from '../../locales';
import { newId } from '../ids';
import { readOptionalCount, readSizes, sizesText } from './typed';

/** An item's `questionId` until it is saved with a question of its own. */
export const NEW_QUESTION = 'new';

const namesOf = rows => rows.map(row => row.name);
const storedVariants = (item, stored) =>
  stored?.promoItems.find(({ id }) => id === item.id)?.variants ?? [];

export const newQuestionLabel = item =>
  i18next.t('editor:promoItems.sizeOf', { item: item.name.trim() }).trim();

/** A size keeps its id, and with it its handouts, for as long as its name. */
export function variantsOf(item, stored) {
  const before = storedVariants(item, stored);
  const isUntouched = item.sizes === sizesText(namesOf(before));
  const ids = new Map(before.map(({ id, name }) => [nameKey(name), id]));
  return (isUntouched ? namesOf(before) : readSizes(item.sizes)).map(name => ({
    id: ids.get(nameKey(name)) ?? newId(),
    name,
    stock: readOptionalCount(item.sizeStocks[nameKey(name)]),
  }));
}

// An option that never was a size, such as "No shirt", stays after them.
function optionsWithSizes(options, items, stored) {
  const sizes = items.flatMap(item => namesOf(item.variants));
  const former = items.flatMap(item => namesOf(storedVariants(item, stored)));
  const keys = new Set([...sizes, ...former].map(nameKey));
  return [...sizes, ...options.filter(option => !keys.has(nameKey(option)))];
}

/** Items that have their `variants`, and questions, joined to each other. */
export function joinSizes(items, questions, stored) {
  const all = [...questions];
  const promoItems = items.map(item => {
    if (item.variants.length === 0) return { ...item, questionId: null };
    if (item.questionId !== NEW_QUESTION) {
      const exists = questions.some(({ id }) => id === item.questionId);
      return { ...item, questionId: exists ? item.questionId : null };
    }
    const id = newId();
    all.push({
      id,
      label: newQuestionLabel(item),
      required: true,
      options: [],
    });
    return { ...item, questionId: id };
  });
  return {
    promoItems,
    questions: all.map(question => ({
      ...question,
      options: optionsWithSizes(
        question.options,
        promoItems.filter(item => item.questionId === question.id),
        stored,
      ),
    })),
  };
}

/** The form's items whose size this question chooses. */
export const itemsSizedBy = (question, items) =>
  items.filter(item => item.questionId === question.id && item.sizes.trim());
