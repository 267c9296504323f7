import { useTranslation } from 'react-i18next';
import { useServerUrl } from '../../hooks/common/useServer';
import { useServerForm } from '../../hooks/account/useSignIn';
import { Button, FormField } from '../common';
import Step from './Step';

export default function ServerStep({ go }) {
  const { t } = useTranslation('account');
  const onDone = () => go('address');
  const form = useServerForm(onDone);
  const [serverUrl] = useServerUrl();
  return (
    <Step
      title={t('server.title')}
      body={t('server.body')}
      form={form}
      action={t('server.connect')}
    >
      <FormField
        form={form}
        name="address"
        label={t('server.label')}
        hint={t('server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      {Boolean(serverUrl) && (
        <Button
          small
          look="plain"
          label={t('common:cancel')}
          onPress={onDone}
        />
      )}
    </Step>
  );
}
