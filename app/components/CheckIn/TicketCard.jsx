import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useTick } from '../../hooks/common/useTick';
import { useMarkPaid, useVisitActions } from '../../hooks/door/useVisitActions';
import { choicesFor, isGood } from '../../utils/visit';
import { sameProps } from '../../utils/sameProps';
import { Button, Icon } from '../common';
import CardButtons from './CardButtons';
import Checklist from './Checklist';
import EntryRow from './EntryRow';
import TicketRow from './TicketRow';
import Tray from './Tray';
import Verdict from './Verdict';

function Group({ title, children }) {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        aria-level={3}
        className="px-1 text-sm font-semibold text-muted"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

function Unpaid({ canMarkPaid, ...order }) {
  const { t } = useTranslation('door');
  const payment = useMarkPaid(order);
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-xl bg-caution py-1.5 pl-3 pr-1.5">
      <Icon name="cash" color="night" />
      <Text className="flex-1 text-lg font-bold text-night">{t('unpaid')}</Text>
      {canMarkPaid && (
        <Button
          small
          look="outlined"
          label={t('markPaid')}
          busy={payment.isPending}
          onPress={payment.mutate}
        />
      )}
    </View>
  );
}

function DoorAnswer({ label, value }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-hero px-4 py-2"
    >
      <Text className="shrink text-lg font-medium text-haze">{label}</Text>
      <Text className="shrink text-4xl font-bold text-snow">{value}</Text>
    </View>
  );
}

/** One card stays up from ticket to ticket, and draws only what differs. */
function TicketCard({ eventId, checkIn }) {
  const { t } = useTranslation('door');
  const { door, status, visit, mode } = checkIn;
  const { card, busy } = visit;
  const { perform, noteTouch } = useVisitActions(checkIn);
  const [main, second] = choicesFor(card, mode);
  const scroller = useRef(null);
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current)
      scroller.current?.scrollTo({ y: 0, animated: false });
    isScrolled.current = false;
  }, [visit.id]);
  useTick();
  const good = isGood(card);
  // At full height, a growing history cannot move the checklist under a thumb.
  const isTall = good && card.items.length > 0 && checkIn.paused;
  const history = card.history.filter(({ action }) => action.kind !== 'undo');

  const parts = [
    good && card.unpaid && (
      <Unpaid
        key={card.ticket.registrationId}
        door={door}
        eventId={eventId}
        registrationId={card.ticket.registrationId}
        canMarkPaid={status.role === 'organizer'}
      />
    ),
    good && card.doorAnswers.length > 0 && (
      <View key="answers" className="gap-1">
        {card.doorAnswers.map(answer => (
          <DoorAnswer key={answer.label} {...answer} />
        ))}
      </View>
    ),
    good && card.items.length > 0 && (
      <Checklist key="items" items={card.items} busy={busy} perform={perform} />
    ),
    good && card.orderMates.length > 0 && (
      <Group key="order" title={t('order')}>
        {card.orderMates.map((mate, place) => (
          <TicketRow
            // eslint-disable-next-line react/no-array-index-key -- the next card reuses the row
            key={place}
            ticket={mate.ticket}
            verdict={mate.verdict}
            busy={busy}
            onOpen={() => perform('open', mate.ref)}
            onCheckIn={mode !== 'items' && (() => perform('checkInMate', mate))}
          />
        ))}
      </Group>
    ),
    history.length > 0 && (
      <Group key="history" title={t('history')}>
        {history.map(entry => (
          <EntryRow
            key={entry.action.id}
            entry={entry}
            checkIn={checkIn}
            busy={busy}
            onUndo={() => perform('undo', entry)}
          />
        ))}
      </Group>
    ),
  ].filter(Boolean);

  return (
    <Tray
      role="region"
      onStartShouldSetResponderCapture={noteTouch}
      aria-label={t('card')}
      className={isTall ? 'flex-1' : 'shrink'}
    >
      <Verdict checkIn={checkIn} />
      {parts.length > 0 && (
        <ScrollView
          ref={scroller}
          onScroll={() => {
            isScrolled.current = true;
          }}
          scrollEventThrottle={100}
          persistentScrollbar
          className="border-b border-line"
          contentContainerClassName="gap-2 p-3"
        >
          {parts}
        </ScrollView>
      )}
      <CardButtons
        main={main}
        second={second}
        busy={busy}
        waitingScans={checkIn.waitingScans}
        perform={perform}
      />
    </Tray>
  );
}

export default memo(TicketCard, sameProps);
