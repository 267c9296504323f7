import assert from 'node:assert/strict';
import { test } from 'node:test';
import { domainToASCII } from 'node:url';
import { mailboxOf, normalAddress } from './addresses.js';
import { check, email, object } from './fields.js';

const read = typed => check(object({ email: email() }), { email: typed });

test('every spelling of an address is read as one, and reaches the same domain', () => {
  const domains = [
    'डाटामेल.भारत',
    'คนไทย.ไทย',
    'น้ำ.ไทย',
    'münchen.de',
    'faß.de',
  ];
  for (const domain of domains) {
    const address = normalAddress(`josé@${domain}`);
    assert.equal(domainToASCII(address.split('@')[1]), domainToASCII(domain));
    for (const typed of [
      `josé@${domain}`,
      `JOSÉ@${domainToASCII(domain).toUpperCase()} `,
      `josé@${domain}`.normalize('NFD'),
      `\u200ejosé@${domain}\u200b `,
    ]) {
      assert.deepEqual(read(typed), { value: { email: address } }, typed);
    }
  }
  assert.equal(normalAddress('ana@ＥＸＡＭＰＬＥ。com'), 'ana@example.com');
});

test('punycode that spells no proper name stays as it is', () => {
  for (const label of ['xn--gmail-', 'xn--a', 'xn--99999999999', 'xn--ls8h'])
    assert.equal(normalAddress(`a@${label}.com`), `a@${label}.com`);
});

test('what is no address is refused', () => {
  for (const typed of ['ana', 'a@b', 'a b@c.de', 'a@\u0301.de', 'a@b@c.de'])
    assert.equal(read(typed).fields.email.problem, 'not_email', typed);
});

test('tags share a mailbox', () => {
  assert.equal(mailboxOf('ana+a+b@example.com'), 'ana@example.com');
  assert.equal(mailboxOf('+34600@example.com'), '+34600@example.com');
});
