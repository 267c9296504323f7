import { useState } from 'react';

/** A level that has places, and a quantity that it and the event allow. */
export function useLevelChoice({ levels, maxPerOrder }) {
  const [levelId, setLevelId] = useState(
    levels.length === 1 ? levels[0].id : null,
  );
  const [wanted, setQuantity] = useState(1);
  const level = levels.find(each => each.id === levelId && each.remaining > 0);
  const most = Math.min(maxPerOrder, level?.remaining ?? 1);
  return {
    level,
    most,
    quantity: Math.min(wanted, most),
    setLevelId,
    setQuantity,
  };
}
