import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useTick } from '../../hooks/useTick';
import { useVisitActions } from '../../hooks/useVisitActions';
import { isGood } from '../../utils/visit';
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

function Unpaid({ onMarkPaid, busy }) {
  const { t } = useTranslation('door');
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-xl bg-caution py-1.5 pl-3 pr-1.5">
      <Icon name="cash" color="night" />
      <Text className="flex-1 text-lg font-bold text-night">{t('unpaid')}</Text>
      {onMarkPaid && (
        <Button
          small
          look="outlined"
          label={t('markPaid')}
          busy={busy}
          onPress={onMarkPaid}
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

function TicketCard({ eventId, checkIn }) {
  const { t } = useTranslation('door');
  const { door, status, visit, mode } = checkIn;
  const { card, busy } = visit;
  const actions = useVisitActions({ door, eventId, visit });
  useTick();
  const good = isGood(card);
  // At full height, a growing history cannot move the checklist under a thumb.
  const isTall = good && card.items.length > 0 && checkIn.paused;
  const history = card.history.filter(({ action }) => action.kind !== 'undo');

  const parts = [
    good && card.unpaid && (
      <Unpaid
        key="unpaid"
        busy={actions.isMarkingPaid}
        onMarkPaid={status.role === 'organizer' ? actions.markPaid : null}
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
      <Checklist
        key="items"
        items={card.items}
        busy={busy}
        onGive={actions.give}
      />
    ),
    good && card.orderMates.length > 0 && (
      <Group key="order" title={t('order')}>
        {card.orderMates.map(mate => (
          <TicketRow
            key={mate.ticket.id}
            ticket={mate.ticket}
            verdict={mate.verdict}
            busy={busy}
            onOpen={() => checkIn.open(mate.ref)}
            onCheckIn={mode !== 'items' && (() => actions.checkInMate(mate))}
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
            onUndo={actions.undo}
          />
        ))}
      </Group>
    ),
  ].filter(Boolean);

  return (
    <Tray
      role="region"
      aria-label={t('card')}
      className={isTall ? 'flex-1' : 'shrink'}
    >
      <Verdict checkIn={checkIn} />
      {parts.length > 0 && (
        <ScrollView
          persistentScrollbar
          className="border-b border-line"
          contentContainerClassName="gap-2 p-3"
        >
          {parts}
        </ScrollView>
      )}
      <CardButtons checkIn={checkIn} actions={actions} />
    </Tray>
  );
}

export default memo(TicketCard, sameProps);
