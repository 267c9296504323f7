import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Choices from './Choices';
import FieldError from './FieldError';
import FormField from './FormField';

function Answer({ form, name, question: { label, required, options } }) {
  const { t } = useTranslation('tickets');
  const field = form.getFieldMeta(name);
  // Formik marks as touched only what has a value.
  const error = form.submitCount > 0 ? field.error : undefined;
  const title = required ? label : t('register.optional', { label });
  if (options.length === 0) {
    return <FormField form={form} name={name} label={title} error={error} />;
  }
  const choose = option =>
    form.setFieldValue(name, option === field.value && !required ? '' : option);
  return (
    <View className="gap-1">
      <Text className="text-base text-muted">{title}</Text>
      <Choices
        wrap
        label={title}
        options={options.map(option => ({ value: option, label: option }))}
        value={field.value}
        onChange={choose}
      />
      <FieldError error={error} />
    </View>
  );
}

/** A field for each of an event's questions, under the form's path `name`. */
export default function Answers({ form, name, questions }) {
  return questions.map(question => (
    <Answer
      key={question.id}
      form={form}
      name={`${name}.${question.id}`}
      question={question}
    />
  ));
}
