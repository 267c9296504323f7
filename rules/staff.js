import { email, object } from './fields.js';

export const invitationSchema = object({ email: email().required() });

/** Leads the invited address to the door, and accepts on the way. */
export const invitationPath = role =>
  `/app/doors/${role.eventId}?invitation=${role.id}`;
