import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY, LIMITS } from '#domain';

import { CAPS } from '../src/db/caps.js';
import { assertRefused } from './support/client.js';
import { makeFleet } from './support/fleet.js';
import { startServer } from './support/server.js';
import { workbook } from './support/workbook.js';

const server = await startServer();
after(() => server.close());
const shared = await makeFleet(server);

const preview = (kind, file) => shared.owner.post(`/imports/${kind}?dry_run=true`, Buffer.from(file));
const fieldsOf = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));
const plates = (count) => ['Rego', ...Array.from({ length: count }, (_, index) => `P${index}`)].join('\n');

const CLEAN = 'Registration,Name,Type\nXY12,"Škoda, the old one",Van\n007,Fridge,Semi-trailer\n';
const TABLE = [
  ['Rego', 'Name', 'Type'],
  ['XY12', 'Škoda, the old one', 'Van'],
  ['007', 'Fridge', 'Semi-trailer'],
];
const TABBED = TABLE.map((row) => row.join('\t')).join('\r\n');

for (const [how, file] of Object.entries({
  cleanly: CLEAN,
  'with a title, empty rows and a total': `Fleet, 2027\n\n,,\n${CLEAN.replace('\n007', '\n,,\n\n007')}Total,2\n`,
  'with semicolons and a byte order mark': `\uFEFF${TABBED.replaceAll('\t', ';')}`,
  'as pasted from a spreadsheet': TABBED,
  'as Unicode text': Buffer.from(`\uFEFF${TABBED}`, 'utf16le'),
  'with other words and columns': `VEHICLE TYPE;Rego expiry;Plate No.;vehicle\nVan;1/2/27;XY12;Škoda, the old one\nSemi-trailer;; ="007" ;Fridge`,
  'with its header and a row twice': CLEAN + CLEAN,
  'as printed pages': `${CLEAN}Page 1 of 2\n${CLEAN.replace('Registration,Name', 'REGO #,NAME')}2 vehicles\n`,
  'as a workbook with notes': workbook({ Notes: [['Ask Jo']], Fleet: [['Our fleet'], [], ...TABLE] }),
})) {
  test(`vehicles are read from a file saved ${how}`, async () => {
    const { rows, problems } = await preview('vehicles', file);
    assert.deepEqual(problems, []);
    assert.deepEqual(fieldsOf(rows, 'registration', 'name', 'type', 'towed'), [
      ['XY12', 'Škoda, the old one', 'Van', false],
      ['007', 'Fridge', 'Semi-trailer', true],
    ]);
  });
}

for (const [kind, file, line, cause] of [
  ['vehicles', '', null, /nothing/],
  ['vehicles', 'Kennzeichen,Typ\nAB1,LKW', 1, /No column is called Registration/],
  ['vehicles', 'ABC1, Kenworth\nABC2, Mack', 1, /No column is called Registration/],
  ['vehicles', 'Rego,Rego\nA1,A2', 1, /Two columns/],
  ['vehicles', 'Rego,Name\nA1,Mack\n\nA2,"Mack\nA3,Volvo', 4, /quotation mark/],
  ['vehicles', 'Rego,Name\nA1,Mack, red', 2, /more cells/],
  ['vehicles', 'Rego,Name\nA1,Mack\na-1,Volvo', 3, /also on line 2/],
  ['vehicles', Buffer.from('Rego,Name\nA1,Citroën', 'latin1'), 2, /CSV UTF-8/],
  ['vehicles', 'Rego,Towed\nA1,maybe', 2, /yes, no/],
  ['vehicles', workbook({ Trucks: TABLE, Trailers: TABLE }), null, /Trucks, Trailers/],
  ['vehicles', workbook({ Fleet: [[], ['Rego', 'Name'], [], ['', 'Mack']] }), 4, /Registration is required/],
  ['vehicles', workbook({ Fleet: TABLE }).subarray(0, 500), null, /damaged/],
  ['vehicles', 'Rego,Notes\nA1,"old\nA2,new\nA3,"sold"\nA4,', 2, /not closed/],
  ['vehicles', 'Rego,Name\nA1,Mack\nName,Rego\nFlat,T1', 3, /Line 1 names other columns/],
  ['vehicles', 'Rego,Name\nA1,Mack\nRego,Name,Type\nT1,Flat,Trailer', 1, /Line 3 names other columns/],
  [
    'vehicles',
    workbook({
      Fleet: [
        ['Rego', 'Type', 'Age'],
        ['A1', 'Van', { error: '#REF!' }],
        ['A2', { error: '#N/A' }],
      ],
    }),
    3,
    /spreadsheet’s error/,
  ],
  ['vehicles', 'Rego\nA1,Mack', 2, /more than a registration/],
  ['vehicles', 'Rego,Name\nA1,Mack\nTrailers,\nT1,Flat', 3, /heading/],
  ['vehicles', 'Rego,Name\nTBA,Mack', 2, /not a registration/],
  ['vehicles', 'Rego,Name\n1-Mar,Mack', 2, /is a date/],
  ['people', 'Name,Mobile (next of kin),Mobile\nJo,0412345671,0412345672', 1, /could be meant/],
  ['checklist', 'Item,Description\n1,Horn', 2, /only a number/],
  ['checklist', 'Cab:\nBrakes\nChecks:\nLights', 3, /lines above it/],
  ['checklist', 'Cab\tHorn\n\tBrakes', 1, /Start with a line/],
  ['checklist', 'Cab,Horn\nCab,Brakes', 1, /Section, Item/],
  ['people', 'Name,Mobile\nJo,6.14123E+10', 2, /shortened by the spreadsheet/],
  ['people', 'Name,Mobile\nJo,04123', 2, /too few digits/],
  ['people', 'Name,Mobile,Role\nJo,0412345678,Mechanic', 2, /Role must be/],
  ['people', 'Name,Mobile,Role\nJo,0412345678,Owner', 2, /as an owner/],
  ['checklist', 'Section,Hint\nCab,Loud', 1, /No column is called Item/],
  ['checklist', 'Section,Item\nCab,', null, /nothing under/],
  ['checklist', 'Item,Min\nPressure,"1,500"', 2, /could be 1.5 or 1500/],
]) {
  test(`a problem in ${kind} is named with its line: ${cause.source}`, async () => {
    const { problems } = await preview(kind, file);
    assert.deepEqual(fieldsOf(problems, 'line'), [[line]]);
    assert.match(problems[0].message, cause);
  });
}

test('numbers that lost their zero or plus are read, with or without a header', async () => {
  const expected = [
    ['Jo Ng', '+61412345671'],
    ['Al Poe', '+61412345672'],
    ['Di Fox', '+64211234567'],
  ];
  const numbers = [412345671, 61412345672, 64211234567];
  const named = expected.map(([name], index) => [...name.split(' '), 'n/a', numbers[index]]);
  for (const file of [
    workbook({ Staff: [['First name', 'Surname', 'Phone', 'Mobile No'], ...named] }),
    "Jo Ng, 0412 345 671\nAl Poe, '+61412345672\nDi Fox, 0064 21 123 4567",
  ]) {
    const { rows, problems } = await preview('people', file);
    assert.deepEqual([fieldsOf(rows, 'display_name', 'phone'), problems], [expected, []]);
  }
});

test('a name is read whole and once, and is never a staff number', async () => {
  for (const file of [
    'Driver No,Driver,Mobile\n17,Jo Ng,0412345671',
    'Full name,First name,Mobile\nJo Ng,Jo,0412345671',
    'Name,Surname,Mobile\nJo Ng,Ng,0412345671',
    'Name,Surname,Mobile\nJo,Ng,0412345671',
  ]) {
    assert.deepEqual(fieldsOf((await preview('people', file)).rows, 'display_name'), [['Jo Ng']], file);
  }
});

test('a checklist’s numbering is not its items, and beside a Section column a colon drops no item', async () => {
  const { rows } = await preview('checklist', 'Item #,Section,Check\n1,Engine,Belts\n2,,Oil level:');
  assert.deepEqual(fieldsOf(rows, 'section', 'label').flat(), ['Engine', 'Belts', 'Engine', 'Oil level:']);
  assert.deepEqual(fieldsOf((await preview('checklist', '1.\tHorn\n•\tLights')).rows, 'label').flat(), [
    'Horn',
    'Lights',
  ]);
});

test('vehicles are stored all or not at all, and only once, even by two imports at a time', async () => {
  const { owner, van } = await makeFleet(server);
  await owner.patch(`/vehicles/${van.id}`, { archived: true });
  const file = `${CLEAN}abc 123,Other name,\nVAN456,,\n`;
  const send = (text, query = '') => owner.post(`/imports/vehicles${query}`, Buffer.from(text));
  const fleet = async () => fieldsOf((await owner.get('/vehicles')).items, 'registration', 'name', 'meter');
  const before = await fleet();

  const { rows } = await send(file, '?dry_run=true');
  assert.deepEqual(fieldsOf(rows, 'line', 'existing'), [
    [2, null],
    [3, null],
    [4, 'active'],
    [5, 'archived'],
  ]);
  assert.equal((await send(`${file},No plate,\n`)).added, 0);
  assert.deepEqual(await fleet(), before);

  assert.deepEqual(
    fieldsOf(await Promise.all([send(file), send(file)]), 'added')
      .flat()
      .sort(),
    [0, 2],
  );
  assert.deepEqual(await fleet(), [['007', 'Fridge', 'none'], ...before, ['XY12', 'Škoda, the old one', null]]);
});

test('people are invited once, a leaver is not, and an expired invite is replaced', async () => {
  const { owner, sam, kim } = await makeFleet(server);
  await owner.patch(`/members/${kim.member.id}`, { active: false });
  const lines = [
    'Mobile,Name,Role',
    '0499000111,Jo,ADMIN',
    `${sam.phone},Sam,`,
    `${kim.phone},Kim,`,
    `${owner.phone},Olive,Owner`,
  ];
  const send = () => owner.post('/imports/people', Buffer.from(lines.join('\n')));
  assert.deepEqual(fieldsOf((await send()).rows, 'existing').flat(), [null, 'active', 'deactivated', 'active']);
  assert.equal((await send()).added, 0);
  server.clock.advance(8 * DAY);
  assert.equal((await send()).added, 1);

  const { items } = await owner.get('/invites?include_expired=true');
  assert.deepEqual(fieldsOf(items, 'phone', 'role'), [['+61499000111', 'admin']]);
  const member = await (await server.signIn('+61499000111')).post(`/invites/${items[0].id}/accept`, {});
  assert.deepEqual([member.display_name, member.role], ['Jo', 'admin']);
});

test('a checklist is read from a plain list, or from columns', async () => {
  const plain = await preview('checklist', 'Horn\nOutside:\n1. Lights, front and rear\n• 6" hose');
  assert.deepEqual(fieldsOf(plain.rows, 'section', 'label'), [
    ['Walk-around', 'Horn'],
    ['Outside', 'Lights, front and rear'],
    ['Outside', '6" hose'],
  ]);
  const { rows } = await preview(
    'checklist',
    'Area;Check;Min;Unit;Severity;N/A\nWheels;Tread;1,5;mm;Major;\n;Spare;;;;Yes',
  );
  assert.deepEqual(fieldsOf(rows, 'section', 'label', 'kind', 'min', 'min_severity', 'allow_na'), [
    ['Wheels', 'Tread', 'number', 1.5, 'major', false],
    ['Wheels', 'Spare', 'pass_fail', null, null, true],
  ]);
});

test('what is past a limit is refused, and the limit is named', async () => {
  const { problems } = await preview('vehicles', plates(CAPS['active vehicles']));
  assert.deepEqual(fieldsOf(problems, 'line'), [[CAPS['active vehicles']]]);
  for (const [file, limit] of [
    [plates(LIMITS.importRows + 1), /10,000 rows/],
    [`Rego,Name\nA1,Mack\n${',\n'.repeat(7 * LIMITS.importRows)}`, /great many empty rows/],
    [Buffer.alloc(LIMITS.importBytes + 1), /5 MB/],
    [workbook({ Fleet: ' '.repeat(LIMITS.importUnpackedBytes) }), /40 MB/],
  ]) {
    const answer = await shared.owner.try.post('/imports/vehicles', Buffer.from(file));
    assertRefused(answer, 413, 'too_large');
    assert.match(answer.error.message, limit);
  }
});
