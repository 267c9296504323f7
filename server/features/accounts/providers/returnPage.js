// A provider sends a phone's browser here, with its answer after the "#",
// which no server sees. The page hands that on to the installed app, and
// names this server, so that the app shows the token to no other.
import escapeHtml from 'escape-html';
import { APP_RETURN_URL } from '../../../../rules/accounts.js';
import { pagePolicy } from '../../../platform/pagePolicy.js';
import { translate } from '../../../platform/texts.js';

// Android opens an app only after a tap, at times, so the link stays.
const SCRIPT = `const link = document.querySelector('a');
link.href += encodeURIComponent(location.origin) + '/' + location.search + location.hash;
history.replaceState(null, '', location.pathname);
location.replace(link.href);`;
const STYLE = `body { display: grid; place-items: center; min-height: 90vh; background: #110e11 }
a { padding: 20px 32px; border-radius: 12px; background: #f87627; color: #110e11; font: 600 20px system-ui; text-decoration: none }`;

const POLICY = pagePolicy({ script: SCRIPT, style: STYLE });

export function sendReturnPage(request, reply) {
  const locale = /^es/i.test(request.headers['accept-language']) ? 'es' : 'en';
  const label = escapeHtml(translate(locale, 'accounts:backToApp'));
  return reply.type('text/html').header('content-security-policy', POLICY)
    .send(`<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Foyer</title>
<style>${STYLE}</style>
<a href="${APP_RETURN_URL}">${label}</a>
<script>${SCRIPT}</script>`);
}
