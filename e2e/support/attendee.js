import { updateMany } from '../../server/platform/database/dialect.js';

export const qrOn = ({ page }) =>
  page.getByRole('img', { name: 'Ticket QR code' });

/** Changes a row behind the back of every open screen. */
export const edit = (door, table, { id }, fields) =>
  updateMany(door.server.db, table, [{ id, ...fields }]);

/** A phone of the user `as`, at an address within the app. */
export async function open(door, as, address, options) {
  const phone = await door.phoneOf(as, options);
  await phone.page.goto(`${phone.link.url}/app/${address}`);
  return phone;
}

export async function newHolder(door, name = 'Ada Okafor') {
  const holder = await door.server.newUser({ displayName: name });
  const [ticket] = await door.sell('plain', [
    { name, email: holder.user.email },
  ]);
  return { ...holder, ticket };
}
