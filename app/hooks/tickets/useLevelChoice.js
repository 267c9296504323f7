import { useState } from 'react';
import { levelFault, priceOf } from '../../../rules/registrations';
import { may } from '../../../rules/roles';
import { useTick } from '../common/useTick';

// A secret link stands for its level, and a single level needs no choosing.
function firstChoice({ levels }, secret) {
  const linked = secret && levels.find(level => level.secret === secret);
  const level = linked || (levels.length === 1 ? levels[0] : null);
  return level && !levelFault(level) ? level : null;
}

/** The lowest of the limits on an order's quantity, as `{ by, most }`. */
function limitOf(event, level, accountLeft) {
  const limits = [
    { by: 'places', most: level?.remaining ?? Infinity },
    { by: 'account', most: may(event.role, 'manage') ? Infinity : accountLeft },
    { by: 'order', most: event.maxPerOrder },
  ];
  return limits.reduce((low, limit) => (limit.most < low.most ? limit : low));
}

/**
 * A level and a quantity. Neither changes by itself when the event does: the
 * choice then has a `fault`, or a quantity above `limit.most`.
 */
export function useLevelChoice(event, { secret, accountLeft }) {
  // Sales open and close by the clock.
  useTick();
  const [chosen, choose] = useState(() => firstChoice(event, secret));
  const [quantity, setQuantity] = useState(1);
  const level = event.levels.find(({ id }) => id === chosen?.id);
  return {
    level: level ?? chosen,
    fault: chosen && (level ? levelFault(level) : 'level_gone'),
    priceWhenChosen: chosen && priceOf(chosen),
    limit: limitOf(event, level, accountLeft),
    quantity,
    choose,
    setQuantity,
  };
}
