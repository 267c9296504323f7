import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { formatDayOfMonth, formatMonth, formatWhen } from '../../utils/dates';
import { Icon, TicketBadges, Tappable } from '../common';

export default function TicketStub({ ticket }) {
  const navigation = useNavigation();
  const { title, city, startAt, timezone } = ticket.event;
  return (
    <Tappable
      role="button"
      meaning={ticket.id}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      className="flex-row overflow-hidden rounded-xl bg-card active:opacity-60"
    >
      <View
        aria-hidden
        className="min-w-16 items-center justify-center bg-hero"
      >
        <Text className="text-sm font-semibold uppercase text-accent">
          {formatMonth(startAt, timezone)}
        </Text>
        <Text className="text-3xl font-semibold text-snow">
          {formatDayOfMonth(startAt, timezone)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5 p-3">
        <Text numberOfLines={2} className="text-lg font-semibold text-ink">
          {title}
        </Text>
        <Text className="text-sm text-muted">
          {[formatWhen(ticket.event), city].filter(Boolean).join(' · ')}
        </Text>
        <Text numberOfLines={2} className="text-sm text-ink">
          {`${ticket.holderName} · ${ticket.levelName}`}
        </Text>
        <TicketBadges ticket={ticket} className="pt-1" />
      </View>
      <View className="justify-center pr-3">
        <Icon name="chevron-forward" color="muted" size={20} />
      </View>
    </Tappable>
  );
}
