import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePasswordState } from '../../hooks/account/usePassword';
import { Row, Section } from '../common';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';

export default function Account() {
  const { t } = useTranslation('account');
  const [open, setOpen] = useState(null);
  const { data } = usePasswordState();
  const action = data?.isSet ? 'password.change' : 'password.set';
  const title = t(data ? action : 'password.label');
  const close = () => setOpen(null);
  return (
    <Section icon="person-circle-outline" title={t('profile.account')}>
      <View className="-m-3">
        <Row
          icon="pencil-outline"
          title={t('profile.rename')}
          onPress={() => setOpen('name')}
        />
        <Row
          icon="key-outline"
          title={title}
          onPress={() => setOpen('password')}
        />
      </View>
      {open === 'name' && <NameSheet onClose={close} />}
      {open === 'password' && <PasswordSheet title={title} onClose={close} />}
    </Section>
  );
}
