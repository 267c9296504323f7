import { setUser } from '../features/accounts/erase.js';
import { USER_CHANGED } from '../features/accounts/sessions.js';
import { findRow } from '../platform/database/rows.js';
import {
  banAccount,
  upcomingEventsOf,
  unpublishEvent,
} from '../workflows/moderation.js';
import { accountAt, print, withServices } from './operator.js';

async function unpublishAll(services, events) {
  for (const event of events) {
    const { title, status } = await unpublishEvent(services, event);
    print(
      status === 'draft'
        ? `“${title}” is a draft again.`
        : `“${title}” had tickets, so it is cancelled and its guests are told.`,
    );
  }
}

/** `target` is an event's id or link, or its organizer's address. */
export const unpublish = target =>
  withServices(async services => {
    const { db } = services;
    if (target.includes('@')) {
      const events = await upcomingEventsOf(
        db,
        (await accountAt(db, target)).id,
      );
      if (events.length === 0) print(`${target} has no upcoming event.`);
      await unpublishAll(services, events);
      return;
    }
    const id = /[\da-f-]{36}/.exec(target)?.[0] ?? target;
    const event = await findRow(db, 'events', id);
    if (event?.status !== 'published')
      throw new Error(`No published event has the id ${id}.`);
    await unpublishAll(services, [event]);
    const { email } = await findRow(db, 'users', event.organizerId);
    if (email) print(`Its organizer is ${email}.`);
  });

export const ban = (address, { remove }) =>
  withServices(async services => {
    const { id, email } = await accountAt(services.db, address);
    if (remove) {
      await setUser(services.db, id, { bannedAt: null });
      print(`${email} can sign in again.`);
      return;
    }
    await banAccount(services, id);
    print(`${email} is signed out, and cannot sign in.`);
    await unpublishAll(services, await upcomingEventsOf(services.db, id));
  });

export const trust = (address, { remove }) =>
  withServices(async ({ bus, db }) => {
    const { id, email } = await accountAt(db, address);
    await setUser(db, id, { trusted: !remove });
    bus.publish(USER_CHANGED, { userId: id });
    print(`${email} is ${remove ? 'no longer' : 'now'} trusted.`);
  });
