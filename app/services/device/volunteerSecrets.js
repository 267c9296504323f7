// The secrets of those who joined by QR on this phone. They outlive a sign-out,
// as an outbox does: joining again under the same name resumes the account.
import { getRandomValues } from 'expo-crypto';
import { readSecret, writeSecret } from './secureStore';

const KEY = 'foyer.volunteers';
// An iPhone's keychain may refuse a value above 2 KB.
const MAX_KEPT = 5;

const readAll = async () => JSON.parse((await readSecret(KEY)) ?? '[]');

const newSecret = () =>
  Array.from(getRandomValues(new Uint8Array(24)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** The secret of whoever joined last. */
export const latestSecret = async () => (await readAll())[0]?.secret;

/** Stored before it is sent, so that a lost reply makes no second account. */
export async function secretFor(server, typedName) {
  const who = `${server} ${typedName.toLowerCase()}`;
  const all = await readAll();
  const mine = all.find(it => it.who === who) ?? { who, secret: newSecret() };
  const kept = [mine, ...all.filter(it => it !== mine)].slice(0, MAX_KEPT);
  await writeSecret(KEY, JSON.stringify(kept));
  return mine.secret;
}

/** For when whoever joined last has deleted their data. */
export const forgetLatestSecret = async () =>
  writeSecret(KEY, JSON.stringify((await readAll()).slice(1)));
