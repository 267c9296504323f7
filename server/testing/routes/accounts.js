import { randomUUID } from 'node:crypto';
import { nonceOf } from '../../../rules/accounts.js';
import { printedCode } from '../signIn.js';
import { plainPicture, uploadedUrl } from '../uploads.js';
import {
  address,
  anySession,
  anyone,
  body,
  newAddress,
  sends,
  signedIn,
} from './callers.js';

const code = body(async ({ server }) => {
  const email = newAddress();
  await server.stranger.post('/auth/email/request', { email });
  return { email, code: printedCode(server.printed, email) };
});
const google = body(async ({ providers }) => {
  const claims = {
    email: `${randomUUID()}@gmail.com`,
    email_verified: true,
    nonce: nonceOf('v'),
  };
  return { token: await providers.googleToken(claims), verifier: 'v' };
});
const facebook = body(({ providers }) => ({
  token: providers.facebookToken(),
}));
const picture = body(async () => {
  const form = new FormData();
  form.append('file', new Blob([await plainPicture().png().toBuffer()]), 'a');
  return form;
});
async function uploaded({ server, people }) {
  const url = await uploadedUrl(server, people.friend);
  return { params: { uploads: url.split('/').pop() } };
}

export const ROWS = [
  ['POST /auth/email/request', anyone(), address],
  ['POST /auth/email/verify', anyone(), code],
  ['POST /auth/google', anyone(), google],
  ['POST /auth/facebook', anyone(202), facebook],
  ['GET /auth/return', anyone()],
  ['POST /auth/sign-out', anySession(204)],
  ['GET /me', anySession()],
  ['PATCH /me', signedIn(), sends({ displayName: 'Ada' })],
  ['GET /me/password', signedIn()],
  ['PUT /me/password', signedIn(204), sends({ newPassword: 'harbour lights' })],
  ['GET /me/deletion', anySession()],
  ['POST /me/deletion', anySession(), sends({ cancelEvents: true })],
  ['POST /uploads', signedIn(201), picture],
  ['GET /uploads/:name', anyone(), uploaded],
];
