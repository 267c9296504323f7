import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PERIODS, useMyTickets } from '../hooks/tickets/useMyTickets';
import {
  Banner,
  Button,
  Choices,
  Empty,
  HeroCard,
  PagedList,
  Row,
  Screen,
} from '../components/common';
import { Confirmation, TicketStub } from '../components/MyTickets';

export default function MyTickets() {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { period, setPeriod, list, isStale, isCut, ordered, offers } =
    useMyTickets();
  const header = (
    <>
      <HeroCard lead={t('mine.lead')} title={t('common:titles.myTickets')} />
      {ordered && <Confirmation ticket={ordered} />}
      {isCut && <Banner tone="neutral" text={t('mine.cut')} />}
      {isStale && (
        <Banner tone="neutral" icon="cloud-offline" text={t('mine.stale')} />
      )}
      {offers.map(offer => (
        <Row
          key={offer.id}
          icon="gift-outline"
          title={t('offer.from', { name: offer.fromName })}
          detail={`${offer.event.title} · ${offer.levelName}`}
          onPress={() =>
            navigation.navigate('TransferOffer', { transferId: offer.id })
          }
        />
      ))}
      <Choices
        label={t('mine.period')}
        options={PERIODS.map(value => ({ value, label: t(`mine.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
  return (
    <Screen scroll={false}>
      <PagedList
        query={list}
        header={header}
        empty={
          <Empty
            icon="ticket-outline"
            title={t(`mine.${period}Empty`)}
            hint={t(`mine.${period}Hint`)}
          >
            {period === 'upcoming' && (
              <Button
                small
                label={t('mine.find')}
                onPress={() => navigation.navigate('Discover')}
              />
            )}
          </Empty>
        }
        renderItem={({ item }) => <TicketStub ticket={item} />}
      />
    </Screen>
  );
}
