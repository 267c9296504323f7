import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { IMPORT_LIMITS, MAX_IMPORT_BYTES } from '../../../../rules/import.js';
import { hashScanned } from '../../../../rules/ticketCode.js';
import { pluck } from '../../../platform/database/rows.js';
import { readList } from './list.js';

const event = {
  id: 'race',
  levels: ['10K', 'Media Maratón'].map(name => ({ id: name, name })),
  questions: [
    { id: 'size', label: 'Shirt size', options: ['S', 'M', 'Niño'] },
    { id: 'blood', label: 'Blood group?', options: ['A+', 'A-'] },
    { id: 'ref', label: 'Reference', options: [] },
    { id: 'bib', label: 'Bib', options: [] },
    { id: 'waiver', label: 'Waiver', options: [], kind: 'tickBox' },
  ],
};

async function read(file, options) {
  const { layout, entries } = await readList({
    bytes: Buffer.from(file),
    event,
    options: { columns: [], values: [], ...options },
    locale: 'en',
  });
  return Object.assign([...entries], { layout });
}

/** An entry on one line: all that it would store, or why it would not. */
const summaryOf = entry =>
  entry.problem
    ? `${entry.line}: ${entry.problem.error}`
    : [
        entry.name,
        entry.count > 1 && `×${entry.count}`,
        entry.email,
        ...(entry.ending
          ? [entry.ending]
          : [
              entry.levelId,
              entry.paymentStatus,
              ...Object.values(entry.answers),
            ]),
      ]
        .filter(Boolean)
        .join('|');
const summaries = async (...args) => (await read(...args)).map(summaryOf);
const workbook = (...args) => writeWorkbook(...args).toBuffer();

const TABLE = [
  ['Name', 'E-mail', 'Level', 'Shirt size', 'Paid'],
  ['Inés Roca', 'ines@example.com', 'Media Maratón', 'Niño', 'yes'],
  ['Okoye, Ben', '', '10K', 'M', 'no'],
];
const CLEAN = [
  'Inés Roca|ines@example.com|Media Maratón|paid|Niño',
  'Okoye, Ben|10K|pending|M',
];
const quoted = cell => `"${cell}"`;
const join = (rows, separator, write = quoted, newline = '\n') =>
  rows.map(cells => cells.map(write).join(separator)).join(newline);
const plain = cell => cell;

const SPELLINGS = {
  commas: join(TABLE, ','),
  semicolons: join(TABLE, ';', plain),
  'tabs, as pasted': `${join(TABLE, '\t', plain, '\r\n')}\r\n`,
  'a byte-order mark and old line ends': `\ufeff${join(TABLE, ',', quoted, '\r')}`,
  'title rows': `Runners\nAs of 3 May, 9:00; final\n\n${join(TABLE, ';', plain)}`,
  'the fence of a chat message': ['```csv', join(TABLE, ','), '```'].join('\n'),
  'a hint for Excel': `sep=;\n${join(TABLE, ';')}`,
  'empty rows and a total': `${join(TABLE, ',', quoted, '\n\n,,,,\n')}\nTotal,,,,1`,
  'padding around quotes': join(TABLE, ',', cell => `  "${cell}" `),
  'padding inside quotes': join(TABLE, ',', cell => `"\u00a0${cell} "`),
  'decomposed accents': join(TABLE, ',').normalize('NFD'),
  'a line break in a name': join(TABLE, ',').replace('Inés ', 'Inés\r\n'),
  'the header twice': join([TABLE[0], TABLE[1], TABLE[0], TABLE[2]], ','),
  'other cases and spaces': join(TABLE, ',')
    .replace('"Name","E-mail"', '"FULL_NAME *","Your email address:"')
    .replace('Media Maratón', 'mediamaraton')
    .replace('Niño', 'NINO')
    .replace('ines@example', 'Ines@EXAMPLE')
    .replace('"yes"', '"25,00 €"'),
  Spanish: join(
    [
      [
        'Nombre y apellidos',
        'Correo electrónico',
        'Tipo de entrada',
        'Shirt size',
        '¿Pagado?',
      ],
      ...TABLE.slice(1),
    ],
    ';',
  ).replace('yes', 'Sí'),
  'a workbook': await workbook(TABLE),
  "a workbook's second sheet": await workbook([
    { sheet: 'Read me', data: [['Our entries']] },
    {
      sheet: 'Entries',
      data: [['Entries'], [], ...TABLE.map(it => [null, ...it])],
    },
  ]),
};
for (const [name, file] of Object.entries(SPELLINGS)) {
  test(`a list with ${name} reads as the clean one`, async () => {
    const entries = await read(file);
    assert.deepEqual(entries.map(summaryOf), CLEAN);
    const clean = await read(SPELLINGS.commas);
    assert.deepEqual(pluck(entries, 'identity'), pluck(clean, 'identity'));
  });
}

const LAYOUTS = {
  "Eventbrite's, where the attendee wins over the buyer": [
    `Order ID,Buyer first name,Buyer last name,Buyer email,Attendee first name,Attendee last name,Attendee email,Ticket quantity,Ticket type,Barcode number,Attendee Status
     9,Pia,Lund,pia@example.com,Max,Lund,max@example.com,1,10K,901,Checked In
     9,Pia,Lund,pia@example.com,,,,1,10K,902,Attending
     8,Al,Reed,al@example.com,Al,Reed,,1,10K,801,Not Attending`,
    'Max Lund|max@example.com|10K|paid',
    'Pia Lund|pia@example.com|10K|paid',
    'Al Reed|al@example.com|not_attending',
  ],
  "Luma's": [
    `api_id,name,first_name,last_name,email,approval_status,qr_code_url,ticket_name
     g1,李娜,娜,李,li@example.com,approved,https://example.com/c?pk=1,10K
     g2,,Eda,Kaya,eda@example.com,waitlist,https://example.com/c?pk=2,10K`,
    '李娜|li@example.com|10K|paid',
    'Eda Kaya|eda@example.com|not_approved',
  ],
  "pretix's, whose plain address is the buyer's": [
    `Order code;Status;E-mail;Attendee name;Attendee email;Product;Ticket secret
     A1;paid;dad@example.com;Ola Berg;ola@example.com;10K;s1
     A2;pending;dad@example.com;Kai Berg;;10K;s2
     A3;canceled;x@example.com;Ex Ray;;Gone;s3`,
    'Ola Berg|ola@example.com|10K|paid',
    'Kai Berg|dad@example.com|10K|pending',
    'Ex Ray|x@example.com|cancelled',
  ],
  "Tito's": [
    `Ticket,Ticket Full Name,Ticket Email,Void Status,Order Name,Order Email
     10K,Una Fox,una@example.com,,Office,office@example.com
     10K,Ivy Fox,ivy@example.com,voided,Office,office@example.com`,
    'Una Fox|una@example.com|10K|paid',
    'Ivy Fox|ivy@example.com|void',
  ],
  "a form's, with questions by their labels": [
    `Timestamp,What is your name?,Email Address,Distance,blood group,Waiver,Emergency contact email
     1/2/2027 9:00:00,Lu Gil,lu@example.com,Media maraton,a–,TRUE,mum@example.com`,
    'Lu Gil|lu@example.com|Media Maratón|pending|A-|yes',
  ],
  'a first name and two surnames': [
    'Nombre;Primer apellido;Segundo apellido;Acompañantes\nAna;Gil;Paz;2',
    'Ana Gil Paz|×3|10K|pending',
  ],
  'a column that says refunded, and a partial refund': [
    'Name,Refunded,Status\nAl,yes,\nBo,no,Partially refunded',
    'Al|refunded',
    'Bo|10K|pending',
  ],
  'names alone': [
    'Okoye, Ben\nGuest\nAnne Dupont (+2)\n"Bo" Lee\nKim Yu <kim@example.com>',
    'Okoye, Ben|10K|pending',
    'Guest|10K|pending',
    'Anne Dupont|×3|10K|pending',
    '"Bo" Lee|10K|pending',
    'Kim Yu|kim@example.com|10K|pending',
  ],
  'names under a header': [
    'Guests\n\nName\nOkoye, Ben',
    'Okoye, Ben|10K|pending',
  ],
  'rows pasted without their header': [
    '1\tAda\tKing\tada@example.com\tS\tPaid\n2\tBo\tLee\t\tM\tPaid',
    'Ada King|ada@example.com|10K|pending|S',
    'Bo Lee|10K|pending|M',
  ],
  'names and addresses, typed with commas': [
    'Ada King, ada@example.com\nBo Lee',
    'Ada King|ada@example.com|10K|pending',
    'Bo Lee|10K|pending',
  ],
};
for (const [name, [file, ...expected]] of Object.entries(LAYOUTS)) {
  test(`the layout needs no mapping: ${name}`, async () => {
    assert.deepEqual(await summaries(file), expected);
  });
}

test('each problem is on the line where its row begins', async () => {
  const file = `Name,Email,Level,Shirt size,Quantity,Paid,Barcode,Notes
Al,,,,,,1001,"two
lines"

,nameless@example.com
Bo,bo@example
Cy,,5K
Di,,,XXL
Ed,,,,1.5
Fa,,,,,perhaps
Gu,,,,,,1001
Ha,,,,,,5.0011E+20
Lee,Io,,,,,,,note
Jo +500
Ka,,,,,,"50,011,001"
Lu,,,,,,50011002.0`;
  assert.deepEqual(await summaries(file), [
    'Al|10K|pending',
    '5: no_name',
    '6: bad_email',
    '7: unknown_level',
    '8: unknown_option',
    '9: bad_quantity',
    '10: unknown_payment',
    '11: repeated_barcode',
    '12: rounded_barcode',
    '13: too_many_cells',
    '14: bad_quantity',
    '15: formatted_barcode',
    '16: formatted_barcode',
  ]);
});

test('the organizer maps a column, and a value once for all its spellings', async () => {
  const file = 'Läufer;E-Mail;Lauf\nAl;;halb\nBo;;HALB ';
  assert.deepEqual(await summaries(file), ['1: no_name_column']);
  const columns = [
    { index: 0, field: 'name' },
    { index: 2, field: 'level' },
  ];
  const values = [{ field: 'level', value: 'Halb', to: 'Media Maratón' }];
  assert.deepEqual(await summaries(file, { columns, values }), [
    'Al|Media Maratón|pending',
    'Bo|Media Maratón|pending',
  ]);
});

test("a workbook's numbers and dates read as they show, unless digits were lost", async () => {
  const day = { value: new Date('1990-03-04'), format: 'dd/mm/yyyy' };
  const entries = await read(
    await workbook([
      ['Name', 'Bib', 'Barcode'],
      ['Al', 0.1 + 0.2, 123456789012345],
      ['Bo', day, 7100001820000100e4],
    ]),
  );
  assert.deepEqual(pluck(entries, 'answers'), [
    { bib: '0.3' },
    { bib: '1990-03-04' },
  ]);
  assert.equal(entries[0].barcodeHash, hashScanned('123456789012345'));
  assert.equal(entries[1].problem.error, 'rounded_barcode');
});

const bomb = zipSync(
  {
    ...unzipSync(SPELLINGS['a workbook']),
    'xl/media.xml': new Uint8Array(MAX_IMPORT_BYTES),
  },
  { level: 1 },
);
const BAD_FILES = [
  [
    'file_too_large',
    `Name,Bib\n${`Al +199,${'9'.repeat(1000)}\n`.repeat(300)}`,
    /50 MB/,
  ],
  ['empty_file', '', /empty/],
  ['empty_file', '\n ,, \n', /empty/],
  ['only_a_header', '\nName,Email\n', /^Line 2 /],
  ['pdf_file', '%PDF-1.7\n', /PDF/],
  ['old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as .xlsx/],
  ['not_a_list', '<html><table><tr><td>Al', /web page/],
  ['not_utf8', Buffer.from('Name\nAl\nJosé', 'latin1'), /^Line 3 .*CSV UTF-8/],
  ['not_utf8', Buffer.from('Name\nAl', 'utf16le'), /CSV UTF-8/],
  ['open_quote', 'Name,Bib\nAl,1\n\n"Bo,2\nCy,3', /^Line 4 /],
  ['open_quote', 'Name,Bib\n"Bo,2\n"Lee, Cy",3', /^Line 2 /],
  ['not_a_workbook', zipSync({ 'content.xml': strToU8('<a/>') }), /no .xlsx/],
  ['not_a_workbook', SPELLINGS['a workbook'].subarray(0, 900), /damaged/],
  ['unzips_too_large', bomb, /50 MB/],
  ['too_many_columns', `Name,Bib\n${'x,'.repeat(501)}`, /^Line 2 /],
  [
    'too_many_rows',
    'Al +199\n'.repeat(IMPORT_LIMITS.rows / 200 + 1),
    /200,000/,
  ],
];
for (const [word, file, message] of BAD_FILES) {
  test(`a bad file is refused with its cause: ${word} ${message}`, () =>
    assert.rejects(read(file), { word, message }));
}

test('a title that is declared a header leaves a list of names', async () => {
  const file = 'From the sponsor\nAl';
  assert.deepEqual(await summaries(file, { hasHeader: true }), [
    'Al|10K|pending',
  ]);
});

test("the export's own columns are no answers, and an added column is one", async () => {
  const id = '01890a5d-ac96-774b-bcce-b302099a8057';
  const [entry] = await read(
    `ticketId,answer: Reference,answer: Bib,reference,Bib\n${id},,,KTRM4829,7`,
  );
  assert.deepEqual([entry.ticketId, entry.answers], [id, { bib: '7' }]);
});
