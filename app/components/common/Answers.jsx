import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { TICKED } from '../../../rules/events';
import Choices from './Choices';
import FieldError from './FieldError';
import { Revealed } from './FormScreen';
import Icon from './Icon';
import Input from './Input';
import Tappable from './Tappable';

function TickBox({ title, value, error, onChange }) {
  const { t } = useTranslation('tickets');
  const isTicked = value === TICKED;
  const flip = () => onChange(isTicked ? '' : TICKED);
  return (
    <>
      <Tappable
        role="checkbox"
        aria-label={title}
        aria-checked={isTicked}
        onPress={flip}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <Icon
          name={isTicked ? 'checkbox' : 'square-outline'}
          color={error ? 'danger' : 'ink'}
          size={28}
        />
        <Text className="flex-1 text-base text-ink">{title}</Text>
      </Tappable>
      {error && (
        <Text role="alert" className="text-base text-danger">
          {t('register.tick')}
        </Text>
      )}
    </>
  );
}

const Options = ({ title, question, value, error, onChange }) => (
  <>
    <Text className="text-base text-muted">{title}</Text>
    <Choices
      wrap
      label={title}
      options={question.options.map(option => ({
        value: option,
        label: option,
      }))}
      value={value}
      onChange={option =>
        onChange(option === value && !question.required ? '' : option)
      }
    />
    <FieldError error={error} />
  </>
);

const Typed = ({ title, value = '', error, onChange }) => (
  <Input label={title} value={value} error={error} onChangeText={onChange} />
);

function fieldFor({ kind, options }) {
  if (kind === 'tickBox') return TickBox;
  return options.length > 0 ? Options : Typed;
}

/** A field for each of these questions, under the form's path `name`. */
export default function Answers({ form, name, questions }) {
  const { t } = useTranslation('tickets');
  return questions.map(question => {
    const { id, label, required } = question;
    const path = `${name}.${id}`;
    const field = form.getFieldMeta(path);
    // Formik marks as touched only what has a value.
    const error = form.submitCount > 0 ? field.error : undefined;
    const Field = fieldFor(question);
    return (
      <Revealed key={id} isWrong={Boolean(error)}>
        <Field
          title={required ? label : t('register.optional', { label })}
          question={question}
          value={field.value}
          error={error}
          onChange={value => form.setFieldValue(path, value)}
        />
      </Revealed>
    );
  });
}
