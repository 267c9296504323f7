import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isGood } from '../../utils/visit/card';
import {
  choicesFor,
  hasItemsToGive,
  headlineOf,
} from '../../utils/visit/rules';
import CardButtons from './CardButtons';
import Checklist from './Checklist';
import DoorAnswers, { isBrief } from './DoorAnswers';
import History from './History';
import Party from './Party';
import Tray from './Tray';
import Verdict from './Verdict';
import Warnings from './Warnings';

/** Scrolls a view that stays up from ticket to ticket back to its top. */
function useScrollReset(topic) {
  const ref = useRef(null);
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) ref.current.scrollTo({ y: 0, animated: false });
    isScrolled.current = false;
  }, [topic]);
  function onScroll() {
    isScrolled.current = true;
  }
  return { ref, onScroll, scrollEventThrottle: 100 };
}

function hasGuestParts(card, job, isFull) {
  const parts = [card.orderMates.length];
  if (job !== 'out') {
    parts.push(card.unpaid, card.formerCodeUse, isFull && job === 'in');
    parts.push(card.doorAnswers.length, card.items.length);
  }
  return isGood(card) && parts.some(Boolean);
}

function GuestParts({ visit, job, isFull, controls }) {
  const { card } = visit;
  const party = card.orderMates.length > 0 && (
    <Party visit={visit} job={job} controls={controls} />
  );
  if (job === 'out') return party;
  return (
    <>
      <Warnings card={card} job={job} isFull={isFull} controls={controls} />
      <DoorAnswers answers={card.doorAnswers.filter(isBrief)} />
      {card.items.length > 0 && <Checklist card={card} controls={controls} />}
      <DoorAnswers answers={card.doorAnswers.filter(one => !isBrief(one))} />
      {party}
    </>
  );
}

/** One card stays up from ticket to ticket, and draws only what differs. */
function TicketCard({
  visit,
  setting,
  actions,
  waitingScans,
  isFull,
  ...facts
}) {
  const { t } = useTranslation('door');
  const { id, card, code } = visit;
  const headline = headlineOf(visit, setting);
  const [main, second] = choicesFor(visit, setting);
  const scrolling = useScrollReset(`${id} ${headline}`);
  const history = card.history.filter(({ action }) => action.kind !== 'undo');
  const hasBody =
    history.length > 0 || hasGuestParts(card, setting.job, isFull);
  // At full height, a growing history cannot move the checklist under a thumb.
  // A finished card gives way, so that the next ticket can be aimed at.
  const isTall = hasItemsToGive(visit, setting) && !visit.isExpress;

  const ownActions = {
    next: actions.dismiss,
    open: actions.open,
    showQr: () =>
      actions.openPanel('qr', { code, name: card.ticket.holderName }),
  };
  const controls = {
    // Part of each control's `meaning`: it changes when they all may have.
    seen: [id, headline, isTall, card.unpaid].join(),
    busy: Boolean(visit.isBusy),
    perform: (name, detail) =>
      ownActions[name]
        ? ownActions[name](detail)
        : actions.perform(id, name, detail),
  };

  return (
    <Tray
      role="region"
      aria-label={t('card')}
      className={isTall ? 'flex-1' : 'max-h-[88%] shrink'}
    >
      {/* The verdict scrolls too, or large text would leave room for nothing else. */}
      <ScrollView
        {...scrolling}
        persistentScrollbar
        // Android 7 to 10 take the scanner's unseen field for an open keyboard.
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        className={hasBody ? 'border-b border-line' : ''}
      >
        <Verdict
          visit={visit}
          headline={headline}
          job={setting.job}
          {...facts}
        />
        <View className={hasBody ? 'gap-2 p-3' : ''}>
          {isGood(card) && (
            <GuestParts {...{ visit, isFull, controls }} job={setting.job} />
          )}
          {history.length > 0 && (
            <History visitId={id} entries={history} controls={controls} />
          )}
        </View>
      </ScrollView>
      <CardButtons {...{ main, second, waitingScans, controls }} />
    </Tray>
  );
}

export default memo(TicketCard);
