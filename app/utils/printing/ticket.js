import i18next from '../../locales';
import { formatWhen } from '../dates';
import { stationName } from '../stationName';
import {
  addressOf,
  itemName,
  itemTerms,
  paymentLine,
  priceOfOrder,
  stationTerms,
} from '../ticketWords';
import { html, printDocument, qrSvg } from './html';

const CSS = `
  main { max-width: 130mm; margin: 0 auto; text-align: center }
  .qr { width: 70mm; margin: 4mm auto }
  h1 { font-size: 20pt }
  h2 { font-size: 16pt }
  section { margin-top: 6mm; white-space: pre-line }`;

const line = (title, detail) => html`<p><b>${title}:</b> ${detail}</p>`;

/** One ticket on a page, for `printPage`. */
export function ticketPaper(ticket) {
  const { event, paymentStatus, reference, stations = [], items = [] } = ticket;
  const t = key => i18next.t(`tickets:${key}`);
  const sections = [
    stations.map(each => line(stationName(each), stationTerms(each, event))),
    items.map(each => line(itemName(each), itemTerms(each, stations))),
    [
      line(
        t('payment.title'),
        paymentLine(paymentStatus, priceOfOrder(ticket)),
      ),
      reference && line(t('payment.reference'), reference),
      paymentStatus === 'pending' && event.paymentInstructions,
    ],
  ];
  return printDocument({
    title: `${event.title} · ${ticket.holderName}`,
    css: CSS,
    body: html`<h1>${event.title}</h1>
      <p>${formatWhen(event)}</p>
      <p>${addressOf(event)}</p>
      <div class="qr">${qrSvg(ticket.code)}</div>
      <h2>${ticket.holderName}</h2>
      <p>${ticket.levelName}</p>
      ${sections.map(lines => lines.length > 0 && html`<section>${lines}</section>`)}`,
  });
}
