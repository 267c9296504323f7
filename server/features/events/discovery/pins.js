import { sql } from 'kysely';
import { giveWay } from '../../../platform/giveWay.js';
import { matchingEvents } from './matching.js';

const MAX_CELLS_ACROSS = 32;
const SMALLEST_CELL_DEGREES = 2 ** -20;

// A power of two, so that cells stay where they are while the map is dragged.
const cellSize = span =>
  2 **
  Math.ceil(
    Math.log2(Math.max(span / MAX_CELLS_ACROSS, SMALLEST_CELL_DEGREES)),
  );

/**
 * Every matching event in a box, counted by the cells of a grid. A pin has the
 * `count` of its cell, and the smallest box that holds those events.
 */
export async function listPins(db, filters) {
  const { west, south, east, north } = filters;
  const width = cellSize(east - west + (west > east ? 360 : 0));
  const height = cellSize(north - south);
  const cells = [];
  // A row of cells at a time: SQLite would hold up the doors for all of them.
  for (let row = Math.floor(south / height); row * height <= north; row += 1) {
    const found = await matchingEvents(db, filters)
      .where('lat', '>=', row * height)
      .where('lat', '<', (row + 1) * height)
      .select(({ fn }) => [
        fn.countAll().as('count'),
        fn.min('lng').as('west'),
        fn.min('lat').as('south'),
        fn.max('lng').as('east'),
        fn.max('lat').as('north'),
      ])
      .groupBy(sql`floor(lng / ${width})`)
      .execute();
    cells.push(...found);
    await giveWay();
  }
  return cells.map(({ count, ...box }) => ({
    lat: (box.south + box.north) / 2,
    lng: (box.west + box.east) / 2,
    count,
    box,
  }));
}
