import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatDayAndTime, formatWhen } from '../../utils/dates';
import { placeOf } from '../../utils/ticketWords';
import { Empty, TicketBadges } from '../common';
import Code from './Code';

/** What is shown at the door. */
export default function Pass({ ticket }) {
  const { t } = useTranslation('tickets');
  const { event, status } = ticket;
  const cause = event.status === 'cancelled' ? 'event' : 'ticket';
  return (
    <View className="overflow-hidden rounded-3xl bg-card">
      <View className="gap-0.5 bg-hero px-5 py-4">
        <Text
          role="heading"
          numberOfLines={2}
          className="text-xl font-semibold text-snow"
        >
          {event.title}
        </Text>
        <Text className="text-base text-haze">{formatWhen(event)}</Text>
        <Text numberOfLines={1} className="text-base text-haze">
          {placeOf(event)}
        </Text>
      </View>
      <View className="p-3">
        {status === 'cancelled' ? (
          <Empty
            icon="close-circle-outline"
            title={t(`errors.${cause}_cancelled`)}
            hint={ticket.paymentStatus === 'paid' && t('ticket.refund')}
          />
        ) : (
          <Code code={ticket.code} />
        )}
      </View>
      <View className="items-center gap-0.5 px-5 pb-5">
        <Text className="max-w-full text-center text-xl font-semibold text-ink">
          {ticket.holderName}
        </Text>
        <Text className="max-w-full text-center text-base text-muted">
          {ticket.levelName}
        </Text>
        <TicketBadges ticket={ticket} className="justify-center pt-2" />
        {status === 'checked_in' && (
          <Text className="pt-1 text-sm text-muted">
            {formatDayAndTime(ticket.checkedInAt, event.timezone)}
          </Text>
        )}
      </View>
    </View>
  );
}
