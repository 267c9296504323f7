import { originsFor } from './serverAddress';

test.each([
  [' Events.Example.com/ ', ['https://events.example.com']],
  ['HTTPS://example.com:8443/app/doors/1?a#b', ['https://example.com:8443']],
  ['http//example.com', ['http://example.com']],
  ['10.example.com', ['https://10.example.com']],
  [
    '192.168.1.20 :3000',
    ['https://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ],
  ['laptop.local', ['https://laptop.local', 'http://laptop.local']],
  ['ada@example.com', []],
  ['ftp://example.com', []],
])('%j is looked for at %j', (typed, origins) => {
  expect(originsFor(typed)).toEqual(origins);
});
