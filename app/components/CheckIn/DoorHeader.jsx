import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { may } from '../../../rules/roles';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { sameProps } from '../../utils/sameProps';
import { Banner, Icon, IconButton, Tappable } from '../common';
import DirectionSwitch from './DirectionSwitch';
import StatusStrip from './StatusStrip';

const SHORT_SCREEN = 700;

function countOf({ event, counting, count, headcount, stations }, t) {
  if (!event) return null;
  if (event.status === 'cancelled') return t('status.cancelled');
  if (counting) return t('status.counting');
  const { kind, value, capacity } = count;
  if (kind === 'entered' && stations.length <= 1 && !capacity) {
    return t('status.headcount', headcount);
  }
  const amount = capacity ? t('status.ofCapacity', { value, capacity }) : value;
  return t(`status.counts.${kind}`, { amount, count: value });
}

function Count({ text, warns, isOffline }) {
  return (
    <View
      className={`flex-row items-center gap-2 self-center rounded-lg px-2 ${warns ? 'bg-caution' : ''}`}
    >
      {isOffline && (
        <Icon
          name="cloud-offline"
          size={20}
          color={warns ? 'night' : 'caution'}
        />
      )}
      <Text
        maxFontSizeMultiplier={1.3}
        className={`shrink text-center text-xl font-bold ${warns ? 'text-night' : 'text-snow'}`}
      >
        {text}
      </Text>
    </View>
  );
}

const TopRow = memo(props => {
  const { eventId, title, stationName, count, canManage, isBusy, onStations } =
    props;
  const { t } = useDoorWords();
  const navigation = useNavigation();
  const total = count.text && <Count {...count} />;
  return (
    <View className="flex-row items-center p-1">
      <IconButton
        icon="chevron-back"
        color="snow"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      {stationName ? (
        <Tappable
          role="button"
          // It starts with what is shown, so that it can be named by voice.
          aria-label={t('stations.change', {
            name: `${stationName} ${count.text}`,
          })}
          meaning={stationName}
          disabled={isBusy}
          onPress={() => onStations('stations')}
          className="min-h-12 flex-1 justify-center active:opacity-60"
        >
          <View className="flex-row items-center justify-center gap-1">
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink text-xl font-bold text-accent"
            >
              {stationName}
            </Text>
            <Icon name="chevron-down" size={20} color="accent" />
          </View>
          {total}
        </Tappable>
      ) : (
        <View className="flex-1">
          <Text
            role="heading"
            numberOfLines={1}
            className="text-center text-sm font-medium text-haze"
          >
            {title ?? t('common:titles.checkIn')}
          </Text>
          {total}
        </View>
      )}
      {canManage ? (
        <IconButton
          icon="stats-chart"
          color="snow"
          label={t('common:titles.doorOverview')}
          onPress={() => navigation.navigate('DoorOverview', { eventId })}
        />
      ) : (
        <View className="w-12" />
      )}
    </View>
  );
}, sameProps);

/** On a short screen, the strip gives way to a long card or form. */
function DoorHeader({ door, status, needsRoom, ...row }) {
  const words = useDoorWords();
  const { event, station, stations, mustPickStation } = status;
  const hidesStrip = useWindowDimensions().height < SHORT_SCREEN && needsRoom;
  const hasStation = stations.length > 1 && !mustPickStation;
  return (
    <View className="bg-night" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View
        className={`w-full max-w-2xl self-center ${hidesStrip ? '' : 'pb-2'}`}
      >
        <TopRow
          {...row}
          title={event?.title}
          stationName={hasStation ? words.station(station) : null}
          count={{
            text: mustPickStation ? null : countOf(status, words.t),
            warns: status.count.isFull || event?.status === 'cancelled',
            isOffline: hidesStrip && !status.online,
          }}
          canManage={may(status.role, 'manage')}
        />
        {!hidesStrip && <StatusStrip status={status} />}
        {station.entry === 'in_out' && !mustPickStation && (
          <DirectionSwitch
            value={status.direction}
            disabled={row.isBusy}
            onChange={door.setDirection}
          />
        )}
        {status.storeFailed && (
          <View className="px-3 pt-2">
            <Banner tone="bad" icon="warning" text={words.t('store.failed')} />
          </View>
        )}
      </View>
    </View>
  );
}

export default memo(DoorHeader);
