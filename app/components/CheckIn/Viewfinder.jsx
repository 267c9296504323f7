import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { sameProps } from '../../utils/sameProps';
import { Button, Icon } from '../common';
import { Scanner } from '../Scanner';

/** Lies behind everything, and does not render again when the door changes. */
export const Camera = memo(props => (
  <View className="absolute inset-0">
    <Scanner {...props} />
    {/* Dimmed, to show that nothing is being scanned. */}
    {props.paused && <View className="absolute inset-0 bg-black/80" />}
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

/** The room between the header and the controls. */
function Viewfinder({ access, mode }) {
  const { t } = useTranslation('door');
  if (access.state !== 'granted') return <NoCamera access={access} />;
  return (
    <View className="flex-1 items-center justify-center gap-3 p-4">
      <View className="aspect-square max-h-72 max-w-full flex-1 rounded-3xl border-4 border-accent" />
      <Caption text={t(`modes.hints.${mode}`)} />
    </View>
  );
}

export default memo(Viewfinder, sameProps);
