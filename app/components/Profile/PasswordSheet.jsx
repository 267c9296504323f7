import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { usePasswordChange } from '../../hooks/account/usePassword';
import { PasswordField, Pending, Sheet, StepButton } from '../common';

export default function PasswordSheet({ title, onClose }) {
  const { t } = useTranslation('account');
  const { query, form } = usePasswordChange(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      {query.data ? (
        <>
          <Text className="text-base text-ink">{t('password.effect')}</Text>
          {query.data.isSet && (
            <PasswordField
              form={form}
              label={t('password.present')}
              hint={t('password.presentHint')}
            />
          )}
          <PasswordField form={form} isNew />
          <StepButton form={form} label={t('common:save')} />
        </>
      ) : (
        <Pending query={query} />
      )}
    </Sheet>
  );
}
