import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { HeroCard, IconButton } from '../common';
import NameSheet from './NameSheet';

export default function Identity() {
  const { t } = useTranslation('account');
  const user = useUser();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <HeroCard
      title={user?.displayName}
      corner={
        <IconButton
          icon="pencil"
          color="snow"
          className="bg-raised"
          label={t('profile.rename')}
          onPress={() => setRenaming(true)}
        />
      }
    >
      <Text className="text-base text-haze">{user?.email}</Text>
      {isRenaming && <NameSheet onClose={() => setRenaming(false)} />}
    </HeroCard>
  );
}
