import { Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { Banner, Button, Icon } from '../common';

function Unpaid({
  card: { due, canPay, ticket },
  controls: { seen, busy, perform },
}) {
  const { t } = useDoorWords();
  const amount =
    due?.price && (due.count > 1 ? `${due.count} × ${due.price}` : due.price);
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-xl bg-caution py-1.5 pl-3 pr-1.5">
      <Icon name="cash" color="night" />
      <View className="flex-1">
        <Text
          className={`text-night ${amount ? 'text-base font-semibold leading-5' : 'text-lg font-bold'}`}
        >
          {t(ticket.transferred ? 'unpaidByBuyer' : 'unpaid')}
        </Text>
        {Boolean(amount) && (
          <Text
            numberOfLines={2}
            className="text-xl font-bold leading-6 text-night"
          >
            {amount}
          </Text>
        )}
      </View>
      {canPay && (
        <Button
          small
          look="outlined"
          label={t('buttons.pay')}
          meaning={`${seen} ${amount}`}
          disabled={busy}
          onPress={() => perform('pay')}
        />
      )}
    </View>
  );
}

/** What staff should know about a good ticket. None of it refuses anybody. */
export default function Warnings({ card, job, isFull, controls }) {
  const { t, when } = useDoorWords();
  return (
    <>
      {card.formerCodeUse && (
        <Banner
          icon="swap-horizontal"
          text={t('formerCodeUse', { when: when(card.formerCodeUse.at) })}
        />
      )}
      {isFull && job === 'in' && <Banner icon="people" text={t('full')} />}
      {card.unpaid && <Unpaid card={card} controls={controls} />}
    </>
  );
}
