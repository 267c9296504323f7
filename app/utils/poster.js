import { placeOf } from '../../rules/notices';
import i18next from '../locales';
import { formatWhen } from './dates';
import { html, printDocument, qrSvg } from './printing/html';

const LONG_TITLE = 40;

// It fits one page of A4 or Letter, with the longest title and address.
const CSS = `
  main { display: grid; gap: 6mm; justify-items: center; padding-top: 10mm; text-align: center }
  h1 { font-size: 44pt; line-height: 1.1 }
  h1.long { font-size: 26pt }
  p { font-size: 16pt }
  strong { font-size: 22pt }
  small { font-size: 9pt }
  div { width: 110mm }`;

/** A page to print and hang up, whose QR opens `url`. */
export const posterOf = (event, url) =>
  printDocument({
    title: event.title,
    css: CSS,
    body: html`
      <h1 class="${event.title.length > LONG_TITLE && 'long'}">
        ${event.title}
      </h1>
      <p>${formatWhen(event)}<br />${placeOf(event)}</p>
      <div>${qrSvg(url)}</div>
      <strong>${i18next.t('organizer:share.scan')}</strong>
      <small>${url}</small>
    `,
  });
