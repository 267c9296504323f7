import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useServerConfig } from '../../hooks/common/useServer';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { useTowns } from '../../hooks/events/useEvents';
import { IconButton } from '../common';
import { clusterPins } from './clusters';
import { MAX_ZOOM, boxInView, clamp } from './mercator';
import Scale from './Scale';
import { Surface, hasOwnStreets } from './Surface';
import { legibleTowns } from './towns';
import { useCamera } from './useCamera';

const NO_PINS = [];
const ZOOM_BUTTONS = [
  { icon: 'add', name: 'zoomIn', steps: 1 },
  { icon: 'remove', name: 'zoomOut', steps: -1 },
];

const shortCount = count =>
  count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;

export default function ClusteredMap({
  pins = NO_PINS,
  center,
  radiusKm,
  position,
  width,
  height,
  still = false,
  onPinPress,
  onPick,
  onViewChange,
}) {
  const { t } = useTranslation('discover');
  const { mapTilesUrl, mapTilesCredit } = useServerConfig();
  const hasStreets = hasOwnStreets || Boolean(mapTilesUrl);
  const { target, camera, onMove, zoomBy, split } = useCamera({
    center,
    radiusKm,
    pixels: Math.min(width, height),
    hasStreets,
  });

  const box = useMemo(
    () => boxInView(camera, width, height),
    [camera, width, height],
  );
  const reportView = useStableCallback(() => onViewChange?.(box));
  useEffect(() => {
    reportView();
  }, [box, reportView]);

  const zoom = clamp(Math.round(camera.zoom), 0, MAX_ZOOM);
  const markers = useMemo(
    () =>
      clusterPins(pins, zoom).map(pin => ({
        ...pin,
        key: `${pin.lat} ${pin.lng} ${pin.count}`,
        text: pin.count > 1 ? shortCount(pin.count) : '',
        label: pin.title || t('map.events', { count: pin.count }),
      })),
    [pins, zoom, t],
  );

  const nearby = useTowns(hasStreets ? null : box);
  const towns = useMemo(
    () => (nearby && !hasStreets ? legibleTowns(nearby, camera, markers) : []),
    [nearby, hasStreets, camera, markers],
  );
  const here = useMemo(
    () => position && { ...position, label: t('map.here') },
    [position, t],
  );

  return (
    <View className="flex-1">
      <View className="flex-1" pointerEvents={still ? 'none' : 'auto'}>
        <Surface
          {...{ target, camera, markers, width, height, still, onMove, onPick }}
          towns={towns}
          here={here}
          label={t('map.label')}
          tilesUrl={mapTilesUrl}
          onMarkerPress={marker => split(marker) || onPinPress?.(marker)}
        />
      </View>
      <Scale camera={camera} />
      {!hasOwnStreets && mapTilesUrl && mapTilesCredit && (
        <Text className="absolute bottom-0 right-0 rounded-tl-lg bg-card px-2 py-0.5 text-xs text-muted">
          {mapTilesCredit}
        </Text>
      )}
      {!still && (
        <View className="absolute right-2 top-2 gap-2">
          {ZOOM_BUTTONS.map(({ icon, name, steps }) => (
            <IconButton
              key={name}
              repeats
              icon={icon}
              label={t(`map.${name}`)}
              className="border border-line bg-card"
              onPress={() => zoomBy(steps)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
