// The link in a broadcast's, news's or reminder's mail. A POST unsubscribes,
// as RFC 8058 has it. A GET only asks, since mail filters open every link.
import escapeHtml from 'escape-html';
import { object, text } from '../../rules/fields.js';
import { findEvent } from '../features/events/queries.js';
import { updateMany } from '../platform/database/dialect.js';
import { findRow } from '../platform/database/rows.js';
import { notFound } from '../platform/errors.js';
import { PUBLIC } from '../platform/http.js';
import { pagePolicy } from '../platform/pagePolicy.js';
import { translate } from '../platform/texts.js';

const MAX_FORM_BYTES = 4096;
const STYLE = `:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
body { max-width: 28rem; margin: 15vh auto 0; padding: 0 1.25rem; overflow-wrap: anywhere }
h1 { font-size: 1.4rem; line-height: 1.25 }
button { font: inherit; min-height: 3rem; padding: 0 1.5rem }`;

const schema = {
  params: object({ secret: text(100).required() }),
  querystring: object({ locale: text(10), undo: text(10) }),
};

function page({ event, isOn, locale }) {
  const state = isOn ? 'on' : 'off';
  const say = key =>
    escapeHtml(
      translate(locale, `notifications:unsubscribe.${state}.${key}`, event),
    );
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${say('title')}</title><style>${STYLE}</style>
<h1>${say('title')}</h1><p>${say('body')}</p>
<form method="post" action="?locale=${locale}${isOn ? '' : '&amp;undo=yes'}">
<button>${say('button')}</button></form></html>`;
}

export function addUnsubscribeRoutes(app, { db }) {
  async function answer({ method, params, query }, reply) {
    const subscription = await findRow(db, 'subscriptions', params.secret);
    const event = subscription && (await findEvent(db, subscription.eventId));
    if (!event) throw notFound('subscription');
    const isOn = method === 'POST' ? Boolean(query.undo) : subscription.isOn;
    if (isOn !== subscription.isOn) {
      await updateMany(db, 'subscriptions', [{ id: subscription.id, isOn }]);
    }
    return reply
      .type('text/html; charset=utf-8')
      .header(
        'content-security-policy',
        pagePolicy({ script: '', style: STYLE }),
      )
      .send(page({ event, isOn, locale: query.locale === 'es' ? 'es' : 'en' }));
  }

  return app.register(async scope => {
    // Mail services post a form in either encoding, and its content is fixed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: MAX_FORM_BYTES },
      async () => null,
    );
    scope.get('/unsubscribe/:secret', { ...PUBLIC, schema }, answer);
    scope.post('/unsubscribe/:secret', { ...PUBLIC, schema }, answer);
  });
}
