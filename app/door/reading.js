const SLICE_MS = 8;

export const nextTurn = clock =>
  new Promise(resolve => {
    clock.after(0, resolve);
  });

/** Visits each item, and lets the screen draw every few milliseconds. */
export async function inSlices(clock, items, visit) {
  let since = clock.now();
  for (const item of items) {
    visit(item);
    if (Math.abs(clock.now() - since) > SLICE_MS) {
      await nextTurn(clock);
      since = clock.now();
    }
  }
}

/** Calls `visit(text, restOfKey)` for all under a prefix, a page at a time. */
export async function readTexts({ store, clock }, prefix, limit, visit) {
  const visitPair = ([key, text]) => visit(text, key.slice(prefix.length));
  let page = [];
  do {
    page = await store.read(prefix, { after: page.at(-1)?.[0], limit });
    await inSlices(clock, page, visitPair);
  } while (page.length === limit);
}

export const readEach = (ports, prefix, limit, visit) =>
  readTexts(ports, prefix, limit, (text, name) =>
    visit(JSON.parse(text), name),
  );

export const readValue = async (store, key) =>
  JSON.parse((await store.get(key)) ?? 'null');
