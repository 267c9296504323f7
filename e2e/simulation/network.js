import { createLineFormat } from '../../rules/door/lines.js';
import { cursorAt, readCursor } from '../../server/features/door/cursors.js';

const TIMEOUT_MS = 15_000;
const RECONNECT_MS = 2000;

/** Chances of each fault, and the longest delay each way. */
export const WEATHER = {
  good: { delay: 200 },
  flaky: { delay: 900, lost: 0.2, replyLost: 0.2, repeated: 0.2, late: 0.15 },
  slow: { delay: 200, extra: 5000 },
  deaf: { delay: 200, replyLost: 1 },
  readOnly: { delay: 200, writeFails: 0.9 },
  offline: { delay: 0, isCut: true },
};

const failure = fields => Object.assign(new Error(fields.word), fields);
const queryOf = ({ cursor, marks, has }) =>
  new URLSearchParams({
    form: 'slim',
    ...(cursor && { cursor }),
    ...(has && { has }),
    ...(marks.length > 0 && { marks: marks.join(',') }),
  });

/** The page that a server with a smaller page size would have given. */
function cutPage(page, size, cursor) {
  const { read } = createLineFormat(page.parts);
  const versionOf = change => change.version ?? read(...change).ticketVersion;
  const versions = [...(page.lines ?? []), ...(page.actions ?? [])].map(
    versionOf,
  );
  if (versions.length <= size) return page;
  const position = versions.sort((a, b) => a - b)[size - 1];
  const isKept = change => versionOf(change) <= position;
  const from = readCursor(cursor);
  const readUpTo = from.position === 0 ? page.position : from.readUpTo;
  return {
    ...page,
    lines: page.lines.filter(isKept),
    actions: page.actions.filter(isKept),
    cursor: cursorAt({ position, readUpTo }, page.mark),
    position,
    more: true,
  };
}

/** The engine's network for one tab, through its phone's weather. */
export function createNetwork({ time, venue, random }, phone, tab) {
  const weather = () => WEATHER[phone.weather];
  const happens = fault => random() < (weather()[fault] ?? 0);
  const delay = () =>
    1 +
    (weather().extra ?? 0) +
    random() * (happens('late') ? 20_000 : weather().delay);

  const serverError = () => ({
    status: random() < 0.5 ? 500 : 503,
    body: { error: 'unavailable' },
  });

  const call = (method, url, payload) =>
    new Promise((resolve, reject) => {
      const fail = word => () => reject(failure({ word }));
      if (!tab.isAlive) return;
      phone.requests.push({ method, url, payload });
      if (weather().isCut) {
        tab.after(1, fail('no_network'));
        return;
      }
      // A test's way to fail writes sooner than any read is answered.
      if (payload && phone.writeFailure) {
        tab.after(1, () =>
          reject(failure({ word: 'failed', ...phone.writeFailure })),
        );
        return;
      }
      tab.after(TIMEOUT_MS, fail('timeout'));
      async function arrive() {
        const answer =
          phone.intercept?.(payload) ??
          (payload && happens('writeFails') ? serverError() : null) ??
          (await venue.request(tab.user, method, url, payload));
        if (happens('replyLost') || weather().isCut) return;
        tab.after(delay(), () => {
          if (answer?.status < 300) resolve(answer.body);
          // As the app's client, it believes only a refusal in Foyer's shape.
          else if (!answer?.body.error) fail('no_network')();
          else
            reject(failure({ status: answer.status, word: answer.body.error }));
        });
      }
      if (happens('repeated')) time.after(delay() * 2, arrive);
      if (!happens('lost')) time.after(delay(), arrive);
    });

  function watch(eventId, listener) {
    let isWanted = true;
    let drop = null;
    let lastArrival = 0;
    const onTheirWay = [];
    // A socket keeps its messages in order, or breaks.
    function hear(message) {
      if (message.type === 'close') drop = null;
      else if (happens('lost') || happens('replyLost') || weather().isCut) {
        drop?.();
        return;
      }
      lastArrival = Math.max(lastArrival, time.now() + delay());
      onTheirWay.push(message);
      tab.after(
        lastArrival - time.now(),
        () => isWanted && listener(onTheirWay.shift()),
      );
    }
    async function keepConnected() {
      if (!isWanted || !tab.isAlive || weather().isCut) drop?.();
      else if (phone.hasSocket) drop ??= await venue.watch(tab.user, hear);
      if (isWanted && tab.isAlive) time.after(RECONNECT_MS, keepConnected);
    }
    time.after(delay(), keepConnected);
    return () => {
      isWanted = false;
    };
  }

  return {
    codes: async (eventId, from) =>
      cutPage(
        await call('GET', `/events/${eventId}/codes?${queryOf(from)}`),
        phone.pageSize,
        from.cursor,
      ),
    lookup: (eventId, codeHash, marks, has) =>
      call(
        'GET',
        `/events/${eventId}/codes/${codeHash}?${queryOf({ marks, has })}`,
      ),
    send: body => call('POST', '/checkins', { ...body, form: 'slim' }),
    report: (eventId, deviceId, body) =>
      call('PUT', `/events/${eventId}/devices/${deviceId}`, body),
    watch,
  };
}
