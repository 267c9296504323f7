import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../../rules/accounts';
import FormField from './FormField';
import IconButton from './IconButton';

/** The form's `password`, or with `isNew` its `newPassword`. */
export default function PasswordField({ form, isNew = false, ...input }) {
  const { t } = useTranslation('account');
  const [isShown, setShown] = useState(false);
  return (
    <View>
      <FormField
        form={form}
        name={isNew ? 'newPassword' : 'password'}
        label={t(isNew ? 'password.new' : 'password.label')}
        hint={isNew && t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
        style={{ paddingRight: 52 }}
        {...input}
      />
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        color="muted"
        className="absolute right-1 top-8"
        label={t(isShown ? 'password.hide' : 'password.show')}
        onPress={() => setShown(!isShown)}
      />
    </View>
  );
}
