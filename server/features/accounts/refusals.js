import { Refusal, conflict } from '../../platform/errors.js';

const WHY_SIGNED_OUT = {
  erased: 'This account was deleted.',
  password_changed: 'The password was changed. Sign in again.',
  banned: 'Whoever runs this server has closed this account.',
  restored: 'The server was restored from a backup. Sign in again.',
};

/** `reason` says why the session was ended, where that is known. */
export const signedOut = reason =>
  new Refusal(
    401,
    'signed_out',
    WHY_SIGNED_OUT[reason] ?? 'Sign in first.',
  ).with({ reason });

export const banned = () => new Refusal(403, 'banned', WHY_SIGNED_OUT.banned);

export const beingErased = () =>
  conflict('being_erased', 'This account is being deleted. Try again shortly.');
