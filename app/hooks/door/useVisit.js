import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { readTicketCode } from '../../../rules/ticketCode';
import { signal } from '../../services/device/signals';
import {
  headlineOf,
  isExpressEntry,
  owesItems,
  staysUp,
} from '../../utils/visit';
import { useStableCallback } from '../common/useStableCallback';

// A headline that is not a verdict sounds like the verdict that it resembles.
const SOUNDS_LIKE = {
  owed: 'valid',
  all_given: 'checked_in',
  no_items: 'checked_in',
  trusted_before: 'checked_in',
};

/** The ticket on the screen, and the scans that wait behind it. */
export function useVisit({ door, mode, blocked }) {
  const [visit, setVisit] = useState(null);
  const [scans, setScans] = useState([]);
  const lastId = useRef(0);
  const running = useRef(null);

  // The fold already counts an action that is still asking, and staff must not
  // see its effect before it is confirmed.
  const card = visit && (visit.frozen ?? door.card(visit.ref));
  const headline = visit && headlineOf(visit, card, mode);
  const held = Boolean(visit) && staysUp(visit, card, mode);
  const entersUnasked = Boolean(visit) && isExpressEntry(visit, card);

  const open = useCallback((ref, rest) => {
    lastId.current += 1;
    setVisit({ id: lastId.current, ref, automatic: false, ...rest });
  }, []);
  const dismiss = useCallback(() => setVisit(null), []);
  const scan = useCallback(
    text => setScans(all => (all.includes(text) ? all : [...all, text])),
    [],
  );

  /** Runs one of the door's actions, and shows and sounds its answer. */
  async function act(action, { admits = false, subject } = {}) {
    const { id } = visit;
    if (running.current === id) return;
    running.current = id;
    const change = fields =>
      setVisit(shown => (shown?.id === id ? { ...shown, ...fields } : shown));
    change({
      acted: true,
      automatic: false,
      frozen: card,
      owed: visit.owed || owesItems(card),
    });
    const { confirmed, reason, partly } = await action();
    running.current = null;
    signal(confirmed ? 'confirmed' : 'refused');
    change({
      frozen: null,
      refusal: confirmed ? null : { reason, subject, partly },
      ...(admits && { admitted: confirmed || partly }),
    });
  }

  // Layout effects, so that a scan is painted in the frame that brought it.
  useLayoutEffect(() => {
    if (!door || blocked || scans.length === 0) return;
    const [text, ...behind] = scans;
    const code = readTicketCode(text);
    const isSameTicket = code && code === visit?.code && !visit.frozen;
    if (held && !isSameTicket) return;
    setScans(all => all.slice(1));
    open(door.scan(text), {
      code,
      automatic: mode === 'express',
      crowded: behind.length > 0,
    });
  }, [door, blocked, scans, held, visit, mode, open]);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- each branch ends `automatic`, so it runs once a visit
  useLayoutEffect(() => {
    if (entersUnasked) act(() => door.checkIn(visit.ref), { admits: true });
    // A ticket that Express stopped for, or found inside, waits for a tap even
    // if it is then paid or undone.
    else if (visit?.automatic && card.ticket) {
      setVisit(shown => shown && { ...shown, automatic: false });
    }
  });

  const visitId = visit?.id;
  const isSilent = !visit || visit.acted || entersUnasked;
  const sound = isSilent ? null : (SOUNDS_LIKE[headline] ?? card.verdict);
  useLayoutEffect(() => {
    if (sound) signal(sound);
  }, [visitId, sound]);

  const stableAct = useStableCallback(act);
  // The headline holds it, and the server's agreeing must not draw the card again.
  const { serverConfirmed, ...shownCard } = card ?? {};
  return {
    visit: visit && {
      id: visit.id,
      ref: visit.ref,
      card: shownCard,
      headline,
      refusal: visit.refusal,
      busy: Boolean(visit.frozen),
      act: stableAct,
    },
    held,
    waitingScans: held ? scans.length : 0,
    scan,
    open,
    dismiss,
  };
}
