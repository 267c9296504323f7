import { answerOf, nameOf, owesPayment } from '../attendeeWords';
import { formatDayAndTime } from '../dates';
import { html, printDocument, qrSvg } from './html';

// A QR takes a few milliseconds to work out, and the screen must stay alive.
const QRS_PER_TURN = 50;

const LIST_CSS = `
  h1 { font-size: 16pt }
  table { width: 100%; border-collapse: collapse; margin-top: 3mm; font-size: 10pt }
  tr { break-inside: avoid }
  th, td { padding: 1.2mm 2mm 1.2mm 0; text-align: start; border-bottom: 0.2mm solid #999 }
  th, td { max-width: 45mm; overflow-wrap: break-word }
  .name { width: 35%; max-width: none; overflow-wrap: anywhere }
  .letter { break-after: avoid }
  .letter th { padding-top: 3mm; font-size: 13pt; border-bottom: 0.4mm solid #000 }
  .box { width: 4.5mm; height: 4.5mm; border: 0.3mm solid #000; font: bold 9pt/4mm sans-serif; text-align: center }
  .short { white-space: nowrap }`;

// Two by four fit both A4 and Letter. Printers break a grid badly, so each pair
// is a block of its own.
const CARD_CSS = `
  .pair { display: flex; break-inside: avoid }
  .card { flex: none; width: 90mm; height: 60mm; padding: 4mm; overflow: hidden;
    border: 0.2mm dashed #999; display: flex; flex-direction: column; gap: 1mm; font-size: 9pt }
  .card > * { flex: none }
  .card .body { flex: 1; min-height: 0; display: flex; align-items: center; gap: 1mm }
  .words { flex: 1; min-width: 0; max-height: 100%; overflow: hidden }
  .line { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  .qr { flex: none; width: 34mm; margin-right: -3mm }
  h2 { line-height: 1.15; margin-bottom: 1mm }`;

/** In points: the whole name fits in a few lines, and each word on one. */
function nameSize(name, largest) {
  const longestWord = Math.max(...name.split(/[\s-]/).map(it => it.length));
  const fitting = Math.min(480 / name.length, 200 / longestWord);
  return Math.round(Math.max(9, Math.min(largest, fitting)));
}

const levelOf = ({ levelId }, { levels }) =>
  levels.find(({ id }) => id === levelId)?.name;

const dueOf = (ticket, t) => owesPayment(ticket) && t('payments.pending.label');

function listBody(event, tickets, { t, language }) {
  const questions = event.questions.filter(({ id }) =>
    tickets.some(ticket => ticket.answers[id]),
  );
  const letters = new Intl.Collator(language, { sensitivity: 'base' });
  let letter;
  const headingFor = name => {
    const [first] = name;
    if (letter && letters.compare(first, letter) === 0) return false;
    // The heading of "Álvaro" is A, but in Spanish that of "Ñato" is Ñ.
    const [base] = first.normalize('NFD');
    letter = letters.compare(base, first) === 0 ? base : first;
    return html`<tr class="letter">
      <th colspan="${5 + questions.length}">${letter.toUpperCase()}</th>
    </tr>`;
  };
  const rows = tickets.map(
    ticket =>
      html`${headingFor(nameOf(ticket, t))}
        <tr>
          <td>
            <div class="box">${ticket.status === 'checked_in' && '✓'}</div>
          </td>
          <td class="name"><bdi>${nameOf(ticket, t)}</bdi></td>
          <td>${levelOf(ticket, event)}</td>
          ${questions.map(each => html`<td>${answerOf(ticket, each, t)}</td>`)}
          <td class="short">${ticket.reference}</td>
          <td class="short"><b>${dueOf(ticket, t)}</b></td>
        </tr>`,
  );
  const now = formatDayAndTime(Date.now(), event.timezone);
  return html`<h1>${event.title}</h1>
    <p>${t('attendees.total', { count: tickets.length })} · ${now}</p>
    <table>
      <thead>
        <tr>
          <th style="width: 7mm"></th>
          <th>${t('table.name')}</th>
          <th>${t('table.level')}</th>
          ${questions.map(({ label }) => html`<th>${label.slice(0, 30)}</th>`)}
          <th class="short">${t('table.reference')}</th>
          <th class="short">${t('table.payment')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}

async function cardsBody(event, tickets, { t, isBadge }) {
  const when = formatDayAndTime(event.startAt, event.timezone);
  const line = (...parts) =>
    html`<p class="line">${parts.filter(Boolean).join(' · ')}</p>`;
  const card = ticket => {
    const name = nameOf(ticket, t);
    // A badge is worn, so it shows no answers and no debt.
    const answers = event.questions
      .filter(({ id }) => !isBadge && ticket.answers[id])
      .map(each =>
        line(`${each.label.slice(0, 20)}: ${answerOf(ticket, each, t)}`),
      );
    return html`<div class="card">
      <p class="line"><b>${event.title}</b></p>
      ${!isBadge && line(when, event.venueName)}
      <div class="body">
        <div class="words">
          <h2
            dir="auto"
            style="font-size: ${nameSize(name, isBadge ? 20 : 14)}pt"
          >
            ${name}
          </h2>
          <p><b>${levelOf(ticket, event)}</b></p>
          ${!isBadge && line(ticket.reference, dueOf(ticket, t))} ${answers}
        </div>
        <div class="qr">${Boolean(ticket.code) && qrSvg(ticket.code)}</div>
      </div>
    </div>`;
  };
  const pairs = [];
  for (let at = 0; at < tickets.length; at += 2) {
    pairs.push(
      html`<div class="pair">${tickets.slice(at, at + 2).map(card)}</div>`,
    );
    if (at % QRS_PER_TURN === 0) {
      await new Promise(resolve => {
        setTimeout(resolve);
      });
    }
  }
  return pairs;
}

/** A `printDocument` of tickets from A to Z. `kind` is list, tickets or badges. */
export async function guestPaper(kind, event, tickets, { t, language }) {
  const { compare } = new Intl.Collator(language);
  const sorted = [...tickets].sort((a, b) =>
    compare(nameOf(a, t), nameOf(b, t)),
  );
  const title = `${event.title} - ${t(`print.${kind}.title`)}`;
  if (kind === 'list') {
    const body = listBody(event, sorted, { t, language });
    return printDocument({ title, css: LIST_CSS, body });
  }
  const isBadge = kind === 'badges';
  const body = await cardsBody(event, sorted, { t, isBadge });
  return printDocument({ title, css: CARD_CSS, body });
}
