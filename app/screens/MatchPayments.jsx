import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Tick } from '../components/Attendees';
import {
  Badge,
  Button,
  Empty,
  Finished,
  FormField,
  OwnEvent,
  Screen,
} from '../components/common';
import { useStatement } from '../hooks/guests/useStatement';
import { owesPayment, priceOf } from '../utils/attendeeWords';

function Match({ order, statement }) {
  const { t } = useTranslation('guests');
  const { buyerName, holderName, lines, paymentStatus, reference } = order;
  const name = buyerName || holderName || t('attendees.erased');
  const isDue = owesPayment(order);
  return (
    <View className="mb-2 flex-row items-start rounded-xl bg-card pr-3">
      {isDue ? (
        <Tick
          className="h-12"
          label={`${name}, ${reference}`}
          value={statement.isTicked(order)}
          onChange={() => statement.toggle(order)}
        />
      ) : (
        <View className="w-12" />
      )}
      <View className="flex-1 gap-1 py-3">
        <Text className="text-base font-semibold text-ink">
          {`${name} · ${priceOf(order, t)}`}
        </Text>
        <Text selectable className="text-sm text-muted">
          {lines.join('\n')}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text className="text-sm text-ink">{reference}</Text>
          {order.status === 'cancelled' && (
            <Badge tone="bad" label={t('attendees.status.cancelled')} />
          )}
          {paymentStatus !== 'pending' && (
            <Badge label={t(`match.already.${paymentStatus}`)} />
          )}
          {lines.length > 1 && (
            <Badge
              tone="caution"
              label={t('match.twice', { count: lines.length })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function Matches({ statement }) {
  const { t } = useTranslation('guests');
  const { orders, ticked, marking } = statement;
  return (
    <Screen
      scroll={false}
      footer={
        ticked.length > 0 && (
          <Button
            label={t('match.mark', { count: ticked.length })}
            busy={marking.isPending}
            onPress={marking.mutate}
          />
        )
      }
    >
      <View className="flex-row items-center pl-3 pt-2">
        <Text role="status" className="flex-1 text-base text-muted">
          {orders.length > 0 && t('match.found', { count: orders.length })}
        </Text>
        <Button
          small
          look="plain"
          label={t('import.change')}
          onPress={statement.startOver}
        />
      </View>
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        contentContainerStyle={{ padding: 12 }}
        ListEmptyComponent={
          <Empty
            icon="search-outline"
            title={t('match.none')}
            hint={t('match.noneHint')}
          />
        }
        renderItem={({ item }) => <Match order={item} statement={statement} />}
      />
    </Screen>
  );
}

function Steps({ event }) {
  const { t } = useTranslation('guests');
  const statement = useStatement(event.id);
  const { form, marking } = statement;
  if (marking.isSuccess) {
    return (
      <Finished title={t('payments.paid.done', { count: marking.data })} />
    );
  }
  if (statement.orders) return <Matches statement={statement} />;
  return (
    <Screen
      footer={
        <Button
          label={t('match.find')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Text className="text-base text-ink">{t('match.intro')}</Text>
      <FormField
        form={form}
        name="text"
        multiline
        numberOfLines={12}
        label={t('match.statement')}
        hint={t('match.privacy')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}

export default function MatchPayments({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={Steps} />;
}
