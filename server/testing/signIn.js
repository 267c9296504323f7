/** The newest code among the lines that a server printed for this address. */
export const printedCode = (lines, email) =>
  lines
    .findLast(line => line.startsWith(`Sign-in code for ${email}: `))
    ?.slice(-6);

export const anotherCode = code => (code === '000000' ? '000001' : '000000');

export const printedLink = (lines, email) =>
  lines
    .findLast(line => line.startsWith(`Sign-in link for ${email}: `))
    ?.split(' ')
    .at(-1);
