const SLICE_MS = 12;
const VALUES_PER_READ = 200;

export const nextTurn = clock =>
  new Promise(resolve => {
    clock.after(0, resolve);
  });

/** Visits each item, and lets the screen draw every few milliseconds. */
export async function inSlices(clock, items, visit) {
  let since = clock.now();
  for (const item of items) {
    visit?.(item);
    if (Math.abs(clock.now() - since) > SLICE_MS) {
      await nextTurn(clock);
      since = clock.now();
    }
  }
}

/** Calls `visit(text, restOfKey)` for all under a prefix, in the keys' order. */
export async function readTexts({ store, clock }, prefix, visit) {
  const read = after => store.read(prefix, { after, limit: VALUES_PER_READ });
  const visitPair = ([key, text]) => visit(text, key.slice(prefix.length));
  let page = await read();
  while (page.length > 0) {
    [page] = await Promise.all([
      page.length < VALUES_PER_READ ? [] : read(page.at(-1)[0]),
      inSlices(clock, page, visitPair),
    ]);
  }
}

/** Null for a value that is missing or damaged. */
export function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Every `{ name, value }` under a prefix. A damaged value hides no other. */
export async function readAll(ports, prefix) {
  const found = [];
  await readTexts(ports, prefix, (text, name) =>
    found.push({ name, value: parse(text) }),
  );
  return found.filter(({ value }) => value);
}
