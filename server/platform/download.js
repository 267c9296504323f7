/** Sends `body` as a file to save. Its name may be in any script (RFC 6266). */
export function sendDownload(reply, fileName, type, body) {
  const ascii = fileName.replace(/[^\w .-]/g, '_');
  const encoded = encodeURIComponent(fileName.toWellFormed()).replace(
    /['()*]/g,
    '_',
  );
  const full = ascii === fileName ? '' : `; filename*=UTF-8''${encoded}`;
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${ascii}"${full}`)
    .send(body);
}
