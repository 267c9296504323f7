import { giveWay } from '../../../platform/giveWay.js';
import { freshCode } from '../../tickets/newTicket.js';

const CODES_PER_TURN = 500;

/**
 * Gives `nextCode()`, for `count` new codes. Each is as random as any, but they
 * come grouped by how their hashes start, so that a commit writes a few pages
 * of the codes' index, and not one for each.
 */
export async function drawGroupedCodes(count) {
  const groups = new Map();
  for (let drawn = 1; drawn <= count; drawn += 1) {
    const { code, codeHash } = freshCode();
    const start = codeHash.slice(0, 2);
    if (!groups.has(start)) groups.set(start, []);
    // One text takes less than half the memory of an object.
    groups.get(start).push([code, codeHash].join());
    if (drawn % CODES_PER_TURN === 0) await giveWay();
  }
  const pairs = [...groups.values()].flat();
  return function nextCode() {
    const [code, codeHash] = pairs.pop().split(',');
    return { code, codeHash };
  };
}
