import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { Button, Icon } from '../common';
import { Scanner } from '../Scanner';

/** Lies behind everything, and does not render again when the door changes. */
export const Camera = memo(props => (
  <View className="absolute inset-0">
    <Scanner {...props} />
  </View>
));

function NoCamera({ access: { state, ask, openSettings } }) {
  const { t } = useTranslation('door');
  const hint = state === 'denied' && !openSettings ? 'deniedOnWeb' : state;
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-6 py-3">
      <Icon name="videocam-off-outline" size={44} color="haze" />
      <Text role="heading" className="text-center text-xl font-bold text-snow">
        {t(`camera.${state}`)}
      </Text>
      <Text className="text-center text-base text-haze">
        {t(`camera.hints.${hint}`)}
      </Text>
      {state !== 'insecure' && (
        <Button
          small
          look="outlined"
          {...(state === 'denied' && openSettings
            ? { label: t('camera.settings'), onPress: openSettings }
            : { label: t('camera.ask'), onPress: ask })}
        />
      )}
    </ScrollView>
  );
}

function Caption({ text }) {
  return (
    <View className="rounded-2xl bg-black/70 px-4 py-1.5">
      <Text className="text-center text-base font-semibold text-snow">
        {text}
      </Text>
    </View>
  );
}

/** The room between the header and the controls or the card. */
export default function Viewfinder({ access, mode, covered, paused }) {
  const { t } = useTranslation('door');
  const hasCamera = access.state === 'granted';
  if (covered) {
    // Dimmed while the card stays, to show that nothing is being scanned.
    return <View className={`-mb-6 flex-1 ${paused ? 'bg-black/70' : ''}`} />;
  }
  if (!hasCamera) return <NoCamera access={access} />;
  return (
    <View className="flex-1 items-center justify-center gap-3 p-4">
      <View className="aspect-square max-h-72 max-w-full flex-1 rounded-3xl border-4 border-white/80" />
      <Caption text={t(`modes.hints.${mode}`)} />
    </View>
  );
}
