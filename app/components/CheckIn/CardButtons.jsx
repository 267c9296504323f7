import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../common';

export default function CardButtons({ main, second, waitingScans, controls }) {
  const { t } = useTranslation('door');
  const { seen, busy, perform } = controls;
  const next = waitingScans
    ? t('buttons.nextWaiting', { count: waitingScans })
    : t('buttons.next');
  const choice = name => ({
    label: name === 'next' ? next : t(`buttons.${name}`),
    meaning: `${seen} ${name}`,
    onPress: () => perform(name),
  });
  return (
    <View className="gap-2 p-3">
      {second && (
        <Button small look="outlined" disabled={busy} {...choice(second)} />
      )}
      <View className="flex-row gap-2">
        {![main, second].includes('next') && (
          <View className="w-14 items-center justify-center">
            <IconButton
              icon="close"
              disabled={busy}
              className="bg-line"
              {...choice('next')}
            />
          </View>
        )}
        <Button
          className="flex-1"
          look={main === 'next' && !second ? 'outlined' : 'filled'}
          busy={busy}
          {...choice(main)}
        />
      </View>
    </View>
  );
}
