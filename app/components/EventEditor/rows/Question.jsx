import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { QUESTION_KINDS } from '../../../../rules/events';
import { itemsSizedBy } from '../../../utils/eventForm/sizes';
import { ChoiceField, Fault, TextField, ToggleField, binder } from '../Field';

const sizeNote = (row, t, items) => {
  const names = itemsSizedBy(row, items).map(item => item.name.trim());
  return names.length > 0 && t('questions.sizes', { items: names.join(', ') });
};

function AnswerFields({ row, path }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  return (
    <>
      <ChoiceField
        {...field('kind')}
        options={QUESTION_KINDS.map(value => ({
          value,
          label: t(`questions.kinds.${value}`),
        }))}
        hint={row.kind === 'tickBox' ? t('questions.tickBoxHint') : null}
      />
      {row.kind === 'text' && (
        <TextField
          {...field('options')}
          multiline
          hint={t('questions.optionsHint')}
        />
      )}
    </>
  );
}

function QuestionFields({ row, path, items }) {
  const { t } = useTranslation('editor');
  const field = binder(row, path);
  const note = sizeNote(row, t, items);
  return (
    <>
      <TextField {...field('label')} />
      {note ? (
        <>
          <Text className="text-base text-muted">{note}</Text>
          <Fault path={`${path}.options`} />
        </>
      ) : (
        <AnswerFields row={row} path={path} />
      )}
      {!row.staffOnly && <ToggleField {...field('required')} />}
      <ToggleField {...field('showAtDoor')} hint={t('questions.doorHint')} />
      <ToggleField {...field('staffOnly')} hint={t('questions.staffHint')} />
    </>
  );
}

export const QUESTION = {
  titleKey: 'label',
  removalKey: 'questions.removal',
  Fields: QuestionFields,
  describe: (row, t, { items }) => [
    sizeNote(row, t, items),
    row.kind === 'tickBox' && t('questions.kinds.tickBox'),
    row.staffOnly
      ? t('questions.staffOnly')
      : row.required && t('questions.required'),
    row.showAtDoor && t('questions.showAtDoor'),
  ],
};
