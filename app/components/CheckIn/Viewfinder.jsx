import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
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

function NoCamera({ camera: { state, ask, openSettings } }) {
  const { t } = useTranslation('door');
  const hint = state === 'denied' && !openSettings ? 'deniedOnWeb' : state;
  return (
    <ScrollView
      className="bg-night"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 px-6 py-3"
    >
      <Icon name="videocam-off-outline" size={44} color="haze" />
      <Text role="heading" className="text-center text-xl font-bold text-snow">
        {t(`camera.${state}`)}
      </Text>
      <Text className="text-center text-base text-haze">
        {t(`camera.hints.${hint}`)}
      </Text>
      {!['insecure', 'broken'].includes(state) && (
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
      <Text
        numberOfLines={5}
        className="text-center text-base font-semibold text-snow"
      >
        {text}
      </Text>
    </View>
  );
}

/** What the station has left, as "T-shirt: S 12 · M 0". */
function stockLines({ stationItems, stock }) {
  const leftOf = ({ id }) => stock[id]?.left ?? null;
  const shown = thing => Math.max(leftOf(thing), 0);
  return stationItems.flatMap(item => {
    const sizes = (item.variants ?? [])
      .filter(variant => leftOf(variant) !== null)
      .map(variant => `${variant.name}\u00a0${shown(variant)}`);
    if (sizes.length === 0 && leftOf(item) === null) return [];
    return { name: item.name, left: sizes.join(' · ') || shown(item) };
  });
}

/** The room between the header and the controls. */
export default function Viewfinder({ camera, status, setting }) {
  const { t } = useTranslation('door');
  if (camera.state !== 'granted') return <NoCamera camera={camera} />;
  const { job, isExpress } = setting;
  const stock = job === 'out' || status.counting ? [] : stockLines(status);
  return (
    <View className="flex-1 items-center justify-center gap-3 overflow-hidden p-4">
      <View
        className={`aspect-square max-h-72 max-w-full flex-1 rounded-3xl border-4 ${job === 'out' ? 'border-dashed border-snow' : 'border-accent'}`}
      />
      <Caption
        text={t(`hints.${job}`, {
          context: isExpress ? 'express' : undefined,
          item: status.stationItems[0]?.name,
        })}
      />
      {stock.length > 0 && (
        <Caption text={stock.map(line => t('items.stock', line)).join('\n')} />
      )}
    </View>
  );
}
