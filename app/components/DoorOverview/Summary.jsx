import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useShareDoorLog } from '../../hooks/overview/useDoorOverview';
import { Badge, Button, HeroCard, Meter, Row, Section, Share } from '../common';
import Arrivals from './Arrivals';
import Columns from './Columns';
import Days from './Days';
import Item from './Item';
import { phonesBehind, usesStations } from './phoneTroubles';
import Station from './Station';
import Takings from './Takings';

export default function Summary({ overview, mayManage, onShow }) {
  const { t } = useTranslation('overview');
  const { event, tickets, checkedIn, flagged, levels, promoItems } = overview;
  const { stations, days, takings, walkUps, removedStaff } = overview;
  const log = useShareDoorLog(event);
  const toHandle = flagged + removedStaff.length;
  const isPlain = !usesStations(stations);
  const behind = phonesBehind(overview);

  return (
    <>
      <HeroCard
        lead={event.title}
        title={t(isPlain ? 'inside' : 'arrived', { checkedIn, tickets })}
      >
        <Meter part={checkedIn} whole={tickets} track="bg-raised" />
        <Text className="text-base text-haze">
          {tickets > 0
            ? t('toCome', { count: tickets - checkedIn })
            : t('noTickets')}
          {walkUps > 0 && ` · ${t('walkUps', { count: walkUps })}`}
        </Text>
      </HeroCard>
      {mayManage && toHandle > 0 && (
        <Row
          icon="flag"
          title={t('attention.flags', { count: toHandle })}
          onPress={() => onShow('flags')}
        >
          <Badge tone="caution" label={t('attention.needsYou')} />
        </Row>
      )}
      {behind.length > 0 && (
        <Row
          icon="phone-portrait"
          title={t('attention.phones', { count: behind.length })}
          detail={t('attention.phonesDetail')}
          onPress={() => onShow('phones')}
        />
      )}
      <Columns>
        {isPlain ? (
          <Section icon="stats-chart-outline" title={t('arrivals.title')}>
            <Arrivals arrivals={overview.arrivals} timezone={event.timezone} />
          </Section>
        ) : (
          stations.map(station => (
            <Station
              key={station.id}
              station={station}
              timezone={event.timezone}
            />
          ))
        )}
        {!isPlain && days.length > 1 && (
          <Days days={days} eventId={event.id} mayManage={mayManage} />
        )}
        {takings.length > 0 && <Takings takings={takings} />}
        {levels.length > 0 && (
          <Section icon="ticket-outline" title={t('levels')}>
            {levels.map(level => (
              <Share
                key={level.id}
                name={level.name}
                text={t('levelCount', { replace: level })}
                part={level.checkedIn}
                whole={level.tickets}
              />
            ))}
          </Section>
        )}
        {promoItems.map(item => (
          <Item key={item.id} item={item} />
        ))}
      </Columns>
      {mayManage &&
        ['xlsx', 'csv'].map(format => (
          <Button
            key={format}
            small
            look="outlined"
            icon="share-outline"
            label={t(`exportLog.${format}`)}
            busy={log.isPending && log.variables === format}
            onPress={() => log.mutate(format)}
          />
        ))}
    </>
  );
}
