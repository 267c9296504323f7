import { useTranslation } from 'react-i18next';
import FormField from './FormField';

export default function NameField({ form, hint }) {
  const { t } = useTranslation('account');
  return (
    <FormField
      form={form}
      name="displayName"
      label={t('name.label')}
      hint={hint ?? t('name.hint')}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      onSubmitEditing={form.submitForm}
    />
  );
}
