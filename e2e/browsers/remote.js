// WebKit's own driver forgets all storage when the browser ends, so a restart
// could not be tested with it. Instead a proxy adds inPage.js to the app's page,
// which then takes orders over a socket. It works alike in every browser.
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import escapeHtml from 'escape-html';
import { WebSocketServer } from 'ws';
import { openLink } from '../support/link.js';
import { storedSession } from '../support/phone.js';

const SCRIPT = readFileSync(new URL('inPage.js', import.meta.url));
// The offline copy answers for /app/ alone, and a link that is down still serves this.
const SCRIPT_PATH = '/inPage.js';
const PAGE = /^\/app\/(doors\/|index\.html)/;
const ANSWER_MS = 5000;

/** Gives the means to work a page for a browser signed in `as`. */
export async function openRemote(t, serverUrl, as) {
  const answers = new EventEmitter();
  const crashes = [];
  let page;
  let asked = 0;
  const sockets = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  sockets.on('connection', socket => {
    page = socket.on('message', text => {
      const { id, result, crash } = JSON.parse(text);
      if (crash) crashes.push(crash);
      else answers.emit(id, result);
    });
  });
  await once(sockets, 'listening');
  t.after(() => sockets.close());

  const remote = `ws://127.0.0.1:${sockets.address().port}`;
  const stored = escapeHtml(JSON.stringify(storedSession(as)));
  const tag = `<script src="${SCRIPT_PATH}" data-remote="${remote}" data-stored="${stored}"></script>`;
  async function servePage(request, response) {
    const real = await fetch(serverUrl + request.url);
    const policy = real.headers
      .get('content-security-policy')
      .replace('connect-src', `$& ${remote}`);
    response
      .writeHead(200, {
        'content-type': 'text/html',
        'content-security-policy': policy,
        'cache-control': 'no-store',
      })
      .end((await real.text()).replace('<title>', `${tag}$&`));
  }
  let isOnline = true;
  const link = await openLink(t, serverUrl);
  link.meddle(async (request, response) => {
    if (request.url === SCRIPT_PATH) {
      response
        .writeHead(200, { 'content-type': 'text/javascript' })
        .end(SCRIPT);
    } else if (!isOnline) return 'lose request';
    else if (PAGE.test(request.url)) await servePage(request, response);
    return undefined;
  });
  link.stopPushes();

  return {
    url: link.url,
    crashes,
    setOnline(next) {
      isOnline = next;
    },
    /** Gives undefined while no page is listening. */
    async ask(name, value) {
      asked += 1;
      const id = String(asked);
      if (page?.readyState !== 1) return undefined;
      page.send(JSON.stringify({ id, name, value }));
      const silence = sleep(ANSWER_MS, [], { ref: false });
      return (await Promise.race([once(answers, id), silence]))[0];
    },
  };
}
