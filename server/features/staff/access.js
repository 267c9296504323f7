import { may } from '../../../rules/roles.js';
import { isVolunteer } from '../../../rules/staff.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { findEvent, isUnpublished } from '../events/queries.js';
import { notStaff, roleAt } from './roles.js';

const REFUSALS = {
  workDoor: notStaff().message,
  manage: 'Only the organizer and managers of this event may do that.',
  cancelEvent: 'Only the organizer of this event may do that.',
  appointManagers: 'Only the organizer may appoint or remove managers.',
};

/** Throws unless the role may do `verb`, a key of the table in rules/roles.js. */
export function requireVerb(role, verb) {
  if (!may(role, verb)) throw forbidden(REFUSALS[verb]);
}

/**
 * Gives `{ event, role }`, or throws. Besides the verbs of rules/roles.js there
 * is `view`, which everyone may do unless the event is a draft.
 */
export async function checkAccess(db, eventId, user, verb) {
  const event = await findEvent(db, eventId);
  const role = event && user ? await roleAt(db, event, user.id) : undefined;
  // Outsiders do not learn that a draft exists.
  const knowsOfDrafts = verb === 'view' ? may(role, 'manage') : role;
  if (!event || (isUnpublished(event) && !knowsOfDrafts)) {
    throw notFound('event');
  }
  if (verb !== 'view') requireVerb(role, verb);
  return { event, role };
}

/**
 * A route under `/events/:id` names its verb as `config.access`, and its
 * handler then has `request.event` and `request.role`. An account that joined
 * by QR reaches only the door's routes, and those with `config.volunteers`.
 */
export function enforceAccess(app, { db }) {
  app.decorateRequest('event', null);
  app.decorateRequest('role', null);
  app.addHook('onRequest', ({ user, routeOptions }, reply, done) => {
    if (!user || !isVolunteer(user)) return done();
    const { access, public: isPublic, volunteers } = routeOptions.config;
    if (isPublic || volunteers || access === 'workDoor') return done();
    return done(forbidden('This account only works a door.'));
  });
  app.addHook('onRoute', route => {
    const verb = route.config?.access;
    if (!verb) return;
    const check = async request => {
      const { params, user } = request;
      Object.assign(request, await checkAccess(db, params.id, user, verb));
    };
    route.preHandler = [route.preHandler ?? [], check].flat();
  });
}
