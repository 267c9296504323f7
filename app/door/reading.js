const SLICE_MS = 12;

/** Visits each item, and lets the screen draw every few milliseconds. */
export async function inSlices(clock, items, visit) {
  let since = clock.now();
  for (const item of items) {
    visit(item);
    if (Math.abs(clock.now() - since) > SLICE_MS) {
      await new Promise(resolve => {
        clock.after(0, resolve);
      });
      since = clock.now();
    }
  }
}

/** Calls `visit(value, restOfKey)` for all under a prefix, a page at a time. */
export async function readEach({ store, clock }, prefix, limit, visit) {
  const visitPair = ([key, text]) =>
    visit(JSON.parse(text), key.slice(prefix.length));
  let page = [];
  do {
    page = await store.read(prefix, { after: page.at(-1)?.[0], limit });
    await inSlices(clock, page, visitPair);
  } while (page.length === limit);
}

export const readValue = async (store, key) =>
  JSON.parse((await store.get(key)) ?? 'null');
