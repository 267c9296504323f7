import { giveWay } from '../../../platform/giveWay.js';
import { freshCode } from '../../tickets/newTicket.js';

const CODES_PER_TURN = 500;

/**
 * New codes, each as random as any, but grouped by how their hashes start. A
 * commit then writes a few pages of the codes' index, and not one for each.
 */
export async function drawGroupedCodes(count) {
  const groups = new Map();
  for (let drawn = 1; drawn <= count; drawn += 1) {
    const fresh = freshCode();
    const start = fresh.codeHash.slice(0, 2);
    if (!groups.has(start)) groups.set(start, []);
    groups.get(start).push(fresh);
    if (drawn % CODES_PER_TURN === 0) await giveWay();
  }
  return [...groups.values()].flat();
}
