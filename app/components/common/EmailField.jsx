import { useTranslation } from 'react-i18next';
import FormField from './FormField';

export default function EmailField({ form, ...input }) {
  const { t } = useTranslation('account');
  return (
    <FormField
      form={form}
      name="email"
      label={t('address.label')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      onSubmitEditing={form.submitForm}
      {...input}
    />
  );
}
