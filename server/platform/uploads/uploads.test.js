import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES, UPLOAD_LIMITS } from '../../../rules/uploads.js';
import { assertFields, eventBody } from '../../testing/events.js';
import { inHours } from '../../testing/seed.js';
import { startServer } from '../../testing/server.js';
import { plainPicture, upload, uploadedUrl } from '../../testing/uploads.js';
import { eraseUploadsOf } from './store.js';

const server = await startServer();
after(server.close);

const newOrganizer = () => server.newUser({ isOrganizer: true });
const statusOf = async url => (await server.stranger.get(url)).status;
const uploadsOf = ({ user }) =>
  server.db
    .selectFrom('uploads')
    .select('url')
    .where('ownerId', '=', user.id)
    .execute();

async function pngThatClaims(width, height, picture = plainPicture().png()) {
  const png = await picture.toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is served to anyone upright, smaller and without its metadata', async () => {
  const photo = await plainPicture(3200, 1600)
    .withExif({ IFD0: { Artist: 'Olga' }, IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(photo.includes('Olga'));
  const { status, body } = await upload(server, await server.newUser(), photo);
  assert.equal(status, 201);

  const served = await fetch(server.url + body.url);
  assert.equal(served.headers.get('content-type'), 'image/webp');
  assert.match(served.headers.get('cache-control'), /immutable/);
  const { width, height, exif, xmp, icc } = await sharp(
    await served.arrayBuffer(),
  ).metadata();
  assert.deepEqual([width, height, exif ?? xmp ?? icc], [800, 1600, undefined]);
});

test('each format is known by its content, whatever the file is called', async () => {
  const user = await server.newUser();
  const cmyk = plainPicture().toColourspace('cmyk').jpeg();
  const formats = ['png', 'webp', 'gif', 'avif'];
  for (const picture of [cmyk, ...formats.map(it => plainPicture()[it]())]) {
    const { status } = await upload(server, user, await picture.toBuffer());
    assert.equal(status, 201);
  }
});

test('what is no picture, or too large, is refused and not stored', async () => {
  const user = await server.newUser();
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const interlaced = plainPicture()
    .toColourspace('rgb16')
    .png({ progressive: true });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, ...refusal] of [
    ['', 415, 'not_picture'],
    ['<html></html>', 415, 'not_picture'],
    [svg, 415, 'not_picture'],
    [jpeg.subarray(0, jpeg.length / 2), 415, 'not_picture'],
    [await pngThatClaims(11_000, 11_000), 413, 'picture_too_large'],
    [await pngThatClaims(1_000_000, 100), 413, 'picture_too_large'],
    [await pngThatClaims(25_000, 100), 413, 'picture_too_large'],
    [await pngThatClaims(12_000, 9000, interlaced), 413, 'picture_too_large'],
    [Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413, 'picture_too_large'],
  ]) {
    const { status, body } = await upload(server, user, bytes);
    assert.deepEqual([status, body.error], refusal);
  }
  assertFields(await user.post('/uploads', {}), 400, 'malformed', {
    file: 'required',
  });
  assert.deepEqual(await uploadsOf(user), []);
  assert.deepEqual(await readdir(`${server.env.DATA_DIR}/incoming`), []);
});

test('no name leads to another file', async () => {
  for (const name of ['..%2Ffoyer.sqlite', `${'0'.repeat(32)}.webp`]) {
    assert.equal(await statusOf(`/uploads/${name}`), 404);
  }
});

test('a cover must be an upload of the organizer', async () => {
  const [olga, other] = [await newOrganizer(), await newOrganizer()];
  const coverUrl = await uploadedUrl(server, olga);
  const made = await olga.post('/events', eventBody({ coverUrl }));
  assert.equal(made.body.coverUrl, coverUrl);

  const { id } = (await other.post('/events', eventBody())).body;
  for (const answer of [
    await other.post('/events', eventBody({ coverUrl })),
    await other.put(`/events/${id}`, { coverUrl }),
  ]) {
    assertFields(answer, 400, 'malformed', { coverUrl: 'unknown_picture' });
  }
});

test('the sweep takes only uploads that are old and unused', async () => {
  const olga = await newOrganizer();
  const add = () => uploadedUrl(server, olga);
  const [coverUrl, photoUrl, unused] = [await add(), await add(), await add()];
  await olga.post('/events', eventBody({ coverUrl }));
  await server.db
    .updateTable('users')
    .set({ photoUrl })
    .where('id', '=', olga.user.id)
    .execute();
  await server.db
    .updateTable('uploads')
    .set({ createdAt: inHours(-25) })
    .where('ownerId', '=', olga.user.id)
    .execute();
  const recent = await add();

  await server.services.jobs.runNow('unused uploads');
  assert.deepEqual(
    await Promise.all([coverUrl, photoUrl, recent, unused].map(statusOf)),
    [200, 200, 200, 404],
  );
  assert.equal((await uploadsOf(olga)).length, 3);
});

test("erasing a user's uploads takes them off their events, and spares others'", async () => {
  const olga = await newOrganizer();
  const coverUrl = await uploadedUrl(server, olga);
  const spared = await uploadedUrl(server, await server.newUser());
  const { id } = (await olga.post('/events', eventBody({ coverUrl }))).body;

  await eraseUploadsOf(server.services, olga.user.id);
  assert.equal((await olga.get(`/events/${id}`)).body.coverUrl, null);
  assert.deepEqual(await uploadsOf(olga), []);
  assert.deepEqual(
    await Promise.all([coverUrl, spared].map(statusOf)),
    [404, 200],
  );
});

test('each account has its own hourly allowance', async t => {
  const limited = await startServer({ RATE_LIMITS: 'on' });
  t.after(limited.close);
  const [busy, calm] = [await limited.newUser(), await limited.newUser()];
  for (let sent = 0; sent < UPLOAD_LIMITS.perHour; sent += 1) {
    assert.equal((await upload(limited, busy, 'text')).status, 415);
  }
  assert.equal(
    (await upload(limited, busy, 'text')).body.error,
    'rate_limited',
  );
  assert.match(await uploadedUrl(limited, calm), /^\/uploads\//);
});
