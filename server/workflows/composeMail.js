// Completes a queued mail as it leaves, from the rows as they are then. So one
// that waited has no dead code or old date, and one that no longer holds is
// dropped. A mail is a list of blocks: `{ text, link?, qr? }`.
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import { placeOf } from '../../rules/notices.js';
import { findEvent } from '../features/events/queries.js';
import {
  subscriptionOf,
  unsubscribePath,
} from '../features/notifications/subscriptions.js';
import { noteMailed } from '../features/tickets/mailedCodes.js';
import { countStanding, findTickets } from '../features/tickets/queries.js';
import { findRow, lookUp, pluck } from '../platform/database/rows.js';
import { translate } from '../platform/texts.js';
import { timeSpan } from '../platform/timeSpan.js';
import { calendarEntry, stillAttends } from './calendar.js';
import { isOverdue } from './reminders.js';

const findInOrder = async (db, ids) =>
  (await findTickets(db, ids)).sort((a, b) => (a.id < b.id ? -1 : 1));

function orderLines(ticket, { buyer, count }, say) {
  const { reference, priceText, paymentStatus } = ticket;
  const isWhole = !ticket.transferred;
  return [
    say('tickets:order.reference', { reference }),
    isWhole && buyer && say('tickets:order.buyer', { name: buyer.displayName }),
    isWhole && say('tickets:order.tickets', { count }),
    priceText && say('tickets:order.price', { price: priceText }),
    say(`tickets:order.${paymentStatus}`),
  ];
}

async function ticketBlocks(db, { event, tickets, say }) {
  const levels = await lookUp(db, 'levels', pluck(tickets, 'levelId'));
  const buyerIds = pluck(tickets, 'buyerId').filter(Boolean);
  const buyers = await lookUp(db, 'users', buyerIds);
  const orders = new Map(tickets.map(it => [it.registrationId, it]));
  const standing = await countStanding(db, [...orders.keys()]);
  const instructions = event.paymentInstructions;
  const isUnpaid = tickets.some(it => it.paymentStatus === 'pending');
  return [
    ...tickets.map(({ holderName, levelId, code }) => ({
      text: `${holderName} · ${levels.get(levelId).name}`,
      qr: code,
    })),
    ...[...orders.values()].map(ticket => ({
      text: orderLines(
        ticket,
        {
          buyer: buyers.get(ticket.buyerId),
          count: standing.get(ticket.registrationId),
        },
        say,
      )
        .filter(Boolean)
        .join('\n'),
    })),
    isUnpaid &&
      instructions && { text: say('tickets:payment', { instructions }) },
  ];
}

// Each part gives `{ blocks?, top?, calendar?, message? }`, or null to drop the
// mail. `top` goes above the event's lines.

async function ticketsPart({ db }, { mailId, to, details, event, say }) {
  if (!details.ticketIds) return {};
  const tickets = (await findInOrder(db, details.ticketIds)).filter(
    it => it.holderEmail === to && it.status !== 'cancelled' && it.code,
  );
  if (tickets.length === 0 || event.status === 'cancelled') return null;
  await noteMailed(db, tickets, { mailId, isNewCode: details.isNewCode });
  const blocks = await ticketBlocks(db, { event, tickets, say });
  return { blocks, calendar: 'current' };
}

async function cancelledPart({ db }, { to, details, event }) {
  if (!details.cancelledIds) return {};
  const tickets = await findInOrder(db, details.cancelledIds);
  const isOff =
    tickets.some(it => it.holderEmail === to) &&
    !(await stillAttends(db, event, to));
  return {
    top: { text: pluck(tickets, 'holderName').join('\n') },
    calendar: isOff && 'cancelled',
  };
}

async function fanOutPart({ db }, { details, event }) {
  if (!details.fanOutId) return {};
  const fanOut = await findRow(db, 'fanOuts', details.fanOutId);
  if (!fanOut || isOverdue(fanOut, event)) return null;
  return { top: fanOut.body && { text: fanOut.body } };
}

async function unsubscribePart({ config, db }, { to, details, event, say }) {
  if (!details.mayUnsubscribe) return {};
  const subscription = await subscriptionOf(db, event.id, to);
  if (!subscription.isOn) return null;
  const url = new URL(unsubscribePath(subscription), config.publicUrl);
  url.searchParams.set('locale', details.locale);
  return {
    footer: { text: say('notifications:unsubscribe.inMail'), link: url.href },
    message: {
      list: { unsubscribe: url.href },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    },
  };
}

const PARTS = [ticketsPart, cancelledPart, fanOutPart, unsubscribePart];

async function render(blocks) {
  const attachments = [];
  const paragraphs = [];
  for (const { text, link, qr } of blocks) {
    const lines = text.split('\n').map(escapeHtml);
    if (link)
      lines.push(`<a href="${escapeHtml(link)}">${escapeHtml(link)}</a>`);
    if (qr) {
      const name = `qr-${attachments.length + 1}`;
      const content = await QRCode.toBuffer(qr, { scale: 8 });
      const cid = `${name}@foyer`;
      attachments.push({ filename: `${name}.png`, cid, content });
      lines.push(`<img src="cid:${cid}" alt="QR">`);
    }
    paragraphs.push(`<p>${lines.join('<br>')}</p>`);
  }
  const plain = ({ text, link }) => (link ? `${text}\n${link}` : text);
  return {
    text: blocks.map(plain).join('\n\n'),
    html: paragraphs.join('\n'),
    attachments,
  };
}

/** Gives nodemailer's message for a row of the queue, or null. */
export async function composeMail(services, row) {
  const { config, db } = services;
  const { id: mailId, to, subject, text, qr, details } = row;
  const envelope = { to: { name: '', address: to }, subject };
  if (!details) return { ...envelope, ...(await render([{ text, qr }])) };

  const { locale, eventId, path, action } = details;
  const event = eventId && (await findEvent(db, eventId));
  if (eventId && !event) return null;
  const say = (key, values) => translate(locale, key, values);
  const parts = {};
  for (const addPart of PARTS) {
    const part = await addPart(services, { mailId, to, details, event, say });
    if (!part) return null;
    Object.assign(parts, part);
  }

  const blocks = [
    text && { text },
    parts.top,
    event && {
      text: [event.title, timeSpan(event, locale), placeOf(event)].join('\n'),
    },
    ...(parts.blocks ?? []),
    path && {
      text: say(action ?? 'notifications:howToOpen'),
      link: new URL(path, config.publicUrl).href,
    },
    parts.footer,
  ];
  const message = await render(blocks.filter(Boolean));
  const calendar = parts.calendar ?? details.calendar;
  if (calendar) {
    const isCancelled = calendar === 'cancelled';
    const entry = await calendarEntry(services, event, isCancelled);
    message.attachments.push({
      filename: 'event.ics',
      contentType: `text/calendar; charset=utf-8; method=${entry.method}`,
      content: entry.content,
    });
  }
  return { ...envelope, ...message, ...parts.message };
}
