import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Section } from '../common';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';

export default function Account() {
  const { t } = useTranslation('account');
  const [open, setOpen] = useState(null);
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
          title={t('password.change')}
          onPress={() => setOpen('password')}
        />
      </View>
      {open === 'name' && <NameSheet onClose={close} />}
      {open === 'password' && <PasswordSheet onClose={close} />}
    </Section>
  );
}
