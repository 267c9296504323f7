import {
  codeRequestSchema,
  emailSignInSchema,
  providerSignInSchema,
  RETURN_PAGE_PATH,
} from '../../../rules/accounts.js';
import { networkOf } from '../../platform/callers.js';
import { Refusal } from '../../platform/errors.js';
import { PUBLIC } from '../../platform/http.js';
import { CODE_SENT, PROVIDER_ANSWER, SIGNED_IN } from './answers.js';
import { checkPassword, resetPassword } from './passwords.js';
import { userOfIdentity } from './providers/links.js';
import { sendReturnPage } from './providers/returnPage.js';
import { proveAddress, sendCode } from './signInCodes.js';
import { findOrInsertUser } from './users.js';

// Per IP address, and roomy: a whole venue may share one.
const SIGN_IN_CALLS_PER_MINUTE = 600;

const signInRoute = (summary, body, answer) => ({
  config: { ...PUBLIC.config, rateLimit: { max: SIGN_IN_CALLS_PER_MINUTE } },
  schema: { summary, body, answer },
});

async function userOfAddress(services, body, caller) {
  const { db } = services;
  if (!body.code) return checkPassword(db, body, caller);
  if (body.newPassword) return resetPassword(services, body, caller);
  await proveAddress(services, body, caller);
  return findOrInsertUser(db, body);
}

/** `providers` has null for each that is not set up. */
export function addSignInRoutes(app, services, providers) {
  const { mail, sessions } = services;
  const signIn = async user => ({ token: await sessions.start(user.id), user });

  app.post(
    '/auth/email/request',
    signInRoute('Send a sign-in code', codeRequestSchema, CODE_SENT),
    async request => {
      await sendCode(services, request.body, networkOf(request));
      return { mailed: mail.enabled };
    },
  );

  app.post(
    '/auth/email/verify',
    signInRoute(
      'Sign in with a password, a code or a link; a code can set a new password',
      emailSignInSchema,
      SIGNED_IN,
    ),
    async request =>
      signIn(await userOfAddress(services, request.body, networkOf(request))),
  );

  for (const [name, provider] of Object.entries(providers)) {
    app.post(
      `/auth/${name}`,
      signInRoute(
        `Sign in with a token from ${name}; 202 asks for an address and its code`,
        providerSignInSchema,
        PROVIDER_ANSWER,
      ),
      async (request, reply) => {
        const { body } = request;
        if (!provider) {
          const message = `Sign-in with ${name} is not set up on this server.`;
          throw new Refusal(404, 'provider_off', message);
        }
        const identity = { provider: name, ...(await provider.identify(body)) };
        const user = await userOfIdentity(
          services,
          identity,
          body,
          networkOf(request),
        );
        if (user) return signIn(user);
        return reply.code(202).send({ unprovenEmail: identity.email ?? '' });
      },
    );
  }

  app.get(
    RETURN_PAGE_PATH,
    {
      ...PUBLIC,
      schema: { summary: "A page that hands a provider's answer to the app" },
    },
    sendReturnPage,
  );
}
