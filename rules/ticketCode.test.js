import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { hashTicketCode, newTicketCode, readTicketCode } from './ticketCode.js';

test('a code is read in any case and with stray spaces', () => {
  const code = newTicketCode();
  assert.match(code, /^[CBDEFGHIJKLNRTUV]{32}$/);
  assert.equal(
    readTicketCode(` ${code.slice(0, 9).toLowerCase()} ${code.slice(9)}\r\n`),
    code,
  );
});

test('other text is no ticket', () => {
  for (const text of [
    '',
    'https://example.com',
    'A'.repeat(32),
    `${newTicketCode()}C`,
  ]) {
    assert.equal(readTicketCode(text), null);
  }
});

test('the hash is the first half of SHA-256', () => {
  const code = newTicketCode();
  assert.equal(hashTicketCode(code), hash('sha256', code).slice(0, 32));
});
