import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAddresses } from './staff.js';

test('addresses are read from a mail header, a column and a sentence', () => {
  const pasted = [
    '"Okafor, Ada" <Ada@Example.com>; Dr. Ben J.R. Li (ben@example.org),',
    '',
    'Cai Wen\tcai@example.net\r',
    'mailto:dee@example.com and ADA@example.com.',
  ].join('\n');
  assert.deepEqual(readAddresses(pasted), {
    addresses: [
      'ada@example.com',
      'ben@example.org',
      'cai@example.net',
      'dee@example.com',
    ],
    unread: [],
  });
});

test('a slip is named, not skipped', () => {
  assert.deepEqual(
    readAddresses('ada@example.com, ben.example.org, cai@example\nDee Park'),
    {
      addresses: ['ada@example.com'],
      unread: ['ben.example.org', 'cai@example', 'Dee Park'],
    },
  );
});
