// Safari reads the address some time after the click.
const KEEP_URL_MS = 60_000;

export async function handOverFile(bytes, { fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
