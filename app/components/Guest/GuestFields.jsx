import { useTranslation } from 'react-i18next';
import { Answers, EmailField, FormField, LabelledChoices } from '../common';

/** A guest's name, address, level and answers. `children` go before the answers. */
export default function GuestFields({ form, event, nameRef, children }) {
  const { t } = useTranslation('guests');
  return (
    <>
      <FormField
        ref={nameRef}
        form={form}
        name="name"
        label={t('add.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <EmailField form={form} label={t('add.email')} autoComplete="off" />
      {event.levels.length > 1 && (
        <LabelledChoices
          label={t('filters.levelId')}
          options={event.levels.map(({ id, name, remaining }) => ({
            value: id,
            label: remaining > 0 ? name : t('add.full', { name }),
          }))}
          value={form.values.levelId}
          onChange={id => form.setFieldValue('levelId', id)}
        />
      )}
      {children}
      <Answers
        form={form}
        name="answers"
        questions={event.questions.map(it => ({ ...it, required: false }))}
      />
    </>
  );
}
