import sharp from 'sharp';

/** A sharp pipeline on a plain orange picture. */
export const plainPicture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: '#F87627' } });

/** Sends these bytes to `POST /uploads`, and gives `{ status, body }`. */
export async function upload(server, { token }, bytes) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: 'image/png' }), 'a.png');
  const response = await fetch(`${server.url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

export async function uploadedUrl(server, user) {
  const bytes = await plainPicture().png().toBuffer();
  return (await upload(server, user, bytes)).body.url;
}
