import { Refusal } from '../../../platform/errors.js';

export const PROVIDER_TIMEOUT_MS = 5000;

export const badToken = provider =>
  new Refusal(
    400,
    'bad_token',
    `This ${provider} token is invalid, expired or made for another app.`,
  );

export const unreachable = provider =>
  new Refusal(
    503,
    'provider_unreachable',
    `The server could not reach ${provider}. Try again.`,
  );
