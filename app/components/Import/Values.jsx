import { useTranslation } from 'react-i18next';
import { TICKED } from '../../../rules/events';
import { answerField } from '../../../rules/import';
import { LabelledChoices, Section } from '../common';
import { paymentOptions } from '../Guest';
import { fieldOptions } from './Columns';

// More than this is a column that means something else.
const MAX_SHOWN = 12;

export const levelOptions = ({ levels }) =>
  levels.map(({ id, name }) => ({ value: id, label: name }));

function optionsFor(field, event, t) {
  if (field === 'level') return levelOptions(event);
  if (field === 'paid') return paymentOptions(t);
  const question = event.questions.find(it => answerField(it) === field);
  const answers =
    question?.kind === 'tickBox'
      ? [{ value: TICKED, label: t('attendees.ticked') }]
      : (question?.options ?? []).map(value => ({ value, label: value }));
  return [...answers, { value: '', label: t('attendees.noAnswer') }];
}

/** Each level or option that the event does not have, mapped once for all its lines. */
export default function Values({ event, list }) {
  const { t } = useTranslation('guests');
  const mapped = list.mapping.values;
  const keyOf = ({ field, value }) => `${field} ${value}`;
  const unknown = list.preview.data.unknownValues
    .filter(each => !mapped.some(done => keyOf(done) === keyOf(each)))
    .slice(0, MAX_SHOWN);
  // Sorted, so that a choice does not move what is under the finger.
  const values = [...mapped, ...unknown].sort((a, b) =>
    keyOf(a) < keyOf(b) ? -1 : 1,
  );
  const fields = fieldOptions(event, t);
  return (
    values.length > 0 && (
      <Section icon="swap-horizontal-outline" title={t('import.values')}>
        {values.map(each => (
          <LabelledChoices
            key={keyOf(each)}
            label={t('import.valueMeans', {
              field: fields.find(it => it.value === each.field)?.label,
              value: each.value,
            })}
            options={optionsFor(each.field, event, t)}
            value={each.to}
            onChange={to => list.setValue(each, to)}
          />
        ))}
      </Section>
    )
  );
}
