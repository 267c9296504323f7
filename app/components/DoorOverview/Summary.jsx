import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useShareDoorLog } from '../../hooks/overview/useDoorOverview';
import { Badge, Button, HeroCard, Meter, Row, Section, Share } from '../common';
import Arrivals from './Arrivals';
import Item from './Item';
import { phonesBehind } from './phoneTroubles';

export default function Summary({ overview, isOrganizer, onShow }) {
  const { t } = useTranslation('overview');
  const { event, tickets, checkedIn, flagged, levels, promoItems } = overview;
  const log = useShareDoorLog(event.id);
  const behind = phonesBehind(overview);

  return (
    <>
      <HeroCard lead={event.title} title={t('inside', { checkedIn, tickets })}>
        <Meter part={checkedIn} whole={tickets} track="bg-raised" />
        <Text className="text-base text-haze">
          {tickets > 0
            ? t('toCome', { count: tickets - checkedIn })
            : t('noTickets')}
        </Text>
      </HeroCard>
      {isOrganizer && flagged > 0 && (
        <Row
          icon="flag"
          title={t('attention.flags', { count: flagged })}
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
      <Arrivals arrivals={overview.arrivals} timezone={event.timezone} />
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
      {isOrganizer && (
        <Button
          look="outlined"
          icon="share-outline"
          label={t('exportLog')}
          busy={log.isPending}
          onPress={log.mutate}
        />
      )}
    </>
  );
}
