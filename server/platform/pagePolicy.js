import { hash } from 'node:crypto';

const allowed = source => `'sha256-${hash('sha256', source, 'base64')}'`;

/** The content security policy of a page with one inline script and style. */
export const pagePolicy = ({ script, style }) =>
  [
    "default-src 'none'",
    "frame-ancestors 'none'",
    'img-src data:',
    `script-src ${allowed(script)}`,
    `style-src ${allowed(style)}`,
  ].join('; ');
