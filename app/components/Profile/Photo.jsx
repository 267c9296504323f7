import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoChange } from '../../hooks/account/useProfile';
import { useUser } from '../../hooks/account/useSession';
import { errorText } from '../../utils/toast';
import { Banner, Button, Icon, Picture, Sheet, Tappable } from '../common';

function PhotoSheet({ hasPhoto, onClose }) {
  const { t } = useTranslation('account');
  const change = usePhotoChange(onClose);
  const action = name => ({
    label: t(`photo.${name}`),
    busy: change.isPending && change.variables === name,
    disabled: change.isPending && change.variables !== name,
    onPress: () => change.mutate(name),
  });
  return (
    <Sheet title={t('photo.title')} onClose={onClose}>
      {change.error && <Banner tone="bad" text={errorText(change.error)} />}
      <Button icon="image-outline" {...action('choose')} />
      {hasPhoto && <Button look="outlined" {...action('remove')} />}
    </Sheet>
  );
}

export default function Photo() {
  const { t } = useTranslation('account');
  const url = useUser()?.photoUrl;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        role="button"
        aria-label={t(url ? 'photo.change' : 'photo.add')}
        className="active:opacity-60"
        onPress={() => setOpen(true)}
      >
        <Picture url={url} className="h-20 w-20 rounded-full bg-raised">
          <Icon name="person" color="haze" size={36} />
        </Picture>
        <View className="absolute bottom-0 right-0 h-7 w-7 items-center justify-center rounded-full bg-accent">
          <Icon name="camera" color="night" size={16} />
        </View>
      </Tappable>
      {isOpen && (
        <PhotoSheet hasPhoto={Boolean(url)} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
