import { qrTextsIn } from './qrPicture.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Opens the Staff screen, and gives the link in the QR that it then shows. */
export async function showJoinQr(organizerPage, url, eventId, stationName) {
  await organizerPage.goto(`${url}/app/organize/${eventId}/staff`);
  if (stationName) {
    await organizerPage.getByRole('radio', { name: stationName }).click();
  }
  await button(organizerPage, 'Show the QR').click();
  const qr = organizerPage.getByRole('img', { name: 'QR to join the staff' });
  const [link] = await qrTextsIn(await qr.screenshot());
  return link;
}

/** Asks to join, and gives the number that the phone shows while it waits. */
export async function askToJoin(page, link, name) {
  await page.goto(link);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await button(page, 'Ask to join').click();
  return page.getByText(/^\d{4}$/).textContent();
}

/** Ends at the door. The organizer's page must show the Staff screen. */
export async function joinAs(page, link, name, organizerPage) {
  const number = await askToJoin(page, link, name);
  await button(organizerPage, `Accept: ${name}, ${number}`).click();
  await page.waitForURL(/\/app\/doors\/[\w-]+/);
}
