import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePins } from '../../hooks/events/useEvents';
import { circleAround } from '../../utils/distance';
import { errorText } from '../../utils/toast';
import { Banner, Button } from '../common';
import { EventMap } from '../Map';
import PinSheet from './PinSheet';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

export default function ResultMap({ filters, near }) {
  const { t } = useTranslation('discover');
  const [box, setBox] = useState(null);
  const [pin, setPin] = useState(null);
  const { origin, radius, position } = near;
  const everywhere = usePins(filters, origin ? null : WORLD);
  const circle = origin
    ? { center: origin, radiusKm: radius }
    : circleAround(everywhere.data ?? []);
  const pins = usePins(filters, box);
  return (
    <View className="flex-1 p-3">
      <EventMap
        {...circle}
        className="flex-1"
        pins={pins.data}
        position={position}
        onViewChange={setBox}
        onPinPress={setPin}
      />
      <View className="absolute bottom-6 left-6 right-6 gap-2">
        {pins.data?.length === 0 && !pins.isPlaceholderData && (
          <Banner tone="neutral" icon="search" text={t('map.empty')} />
        )}
        {pins.isError && (
          <>
            <Banner text={errorText(pins.error)} />
            <Button small label={t('common:retry')} onPress={pins.refetch} />
          </>
        )}
      </View>
      {pin && (
        <PinSheet
          title={pin.label}
          filters={{ ...filters, ...pin.box }}
          origin={origin}
          onClose={() => setPin(null)}
        />
      )}
    </View>
  );
}
