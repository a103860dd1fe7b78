import { planOf } from '@crew-travel/contract/plan/planOperations';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { SheetDesk } from '../../../testing/sheetDesk';
import importPlan from '../importPlan.task';
import { isWorkbook, readWorkbook } from './readWorkbook';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;
const FORMATS = ['d mmm yyyy', 'hh:mm', '\\+0', '0000', '#,##0.00', '[h]:mm', '&quot;RM_&quot;000'];
const STRUCK = FORMATS.length + 1;

const text = (words, style = 0) => `<c s="${style}" t="inlineStr"><is><t>${words}</t></is></c>`;
const struck = (words) => text(words, STRUCK);
const number = (value, format, type = 'n') =>
  `<c s="${FORMATS.indexOf(format) + 1}" t="${type}"><v>${value}</v></c>`;
const row = (at, cells, attributes = '') =>
  `<row r="${at}"${attributes}>${cells
    .map((cell, index) =>
      (cell.startsWith('<c') ? cell : text(cell)).replace('<c', `<c r="${'ABCDEFGH'[index]}${at}"`),
    )
    .join('')}</row>`;

/** Written by hand, since a library writes only its own dialect. A chart tab stands before the table, and macros after it. */
function workbook(rows, properties = '', merged = []) {
  const links = (...targets) =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
      .map(
        ([type, target], index) =>
          `<Relationship Id="rId${index}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
      )
      .join('')}</Relationships>`;
  const typed = (part, type) =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const formats = FORMATS.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`);
  const styles = FORMATS.map((_, index) => `<xf numFmtId="${164 + index}" fontId="0"/>`);
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">${typed('workbook', 'sheet.main')}${typed('styles', 'styles')}</Types>`,
    '_rels/.rels': links(['officeDocument', 'xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': links(
      ['chartsheet', 'chart.xml'],
      ['worksheet', 'plan.xml'],
      ['styles', 'styles.xml'],
      ['xlIntlMacrosheet', 'macros.xml'],
    ),
    'xl/workbook.xml': `<workbook ${NAMES}><workbookPr ${properties}/><sheets><sheet name="Costs" sheetId="1" r:id="rId0"/><sheet name="Plan" sheetId="2" r:id="rId1"/><sheet name="Macros" sheetId="3" r:id="rId3"/></sheets></workbook>`,
    'xl/styles.xml': `<styleSheet ${NAMES}><numFmts>${formats.join('')}</numFmts><fonts><font><strike val="0"/></font><font><strike/></font></fonts><cellXfs><xf numFmtId="0" fontId="0"/>${styles.join('')}<xf numFmtId="0" fontId="1"/></cellXfs></styleSheet>`,
    'xl/chart.xml': `<chartsheet ${NAMES}><sheetPr/></chartsheet>`,
    'xl/plan.xml': `<worksheet ${NAMES}><sheetData>${rows.join('')}</sheetData><mergeCells>${merged.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells></worksheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
      level: 0,
    }),
  );
}

const cellsOf = (...made) =>
  readWorkbook(workbook(...made)).flatMap(({ rows }) => rows.map(({ cells }) => cells));

describe('cells', () => {
  test.each([
    ['a phone number formatted with a plus', number(447700900123, '\\+0'), '+447700900123'],
    ['a padded room', number(712, '0000'), '0712'],
    ['a room in a column formatted for money', number(1204, '#,##0.00'), '1204'],
    ['a room from Google Sheets', number('712.0'), '712'],
    ['a confirmation from Google Sheets', number('2.0481937E7'), '20481937'],
    ['a long number', number('447700900123'), '447700900123'],
    ['an ISO date', number('2027-07-02', 'd mmm yyyy', 'd'), '2027-07-02'],
    ['an ISO time', number('06:20:00', 'hh:mm', 'd'), '06:20'],
    ['an ISO date and time', number('2027-07-02T06:20:00', 'd mmm yyyy', 'd'), '2027-07-02 06:20'],
    ['25:30', number(1.0625, '[h]:mm'), '01:30 +1'],
    ['a format with words', number(42, FORMATS.at(-1)), 'RM_042'],
    ['a formula for text, with no result', '<c t="str"><f>B1</f></c>', '#UNCALCULATED'],
    ['an error', number('#N/A', '', 'e'), '#N/A'],
    ['a formula that gives nothing', '<c t="str"><f>""</f><v></v></c>', undefined],
    [
      'text in two fonts',
      '<c t="inlineStr"><is><t>Bus</t><r><t xml:space="preserve"> 2</t></r></is></c>',
      'Bus 2',
    ],
  ])('%s', (_, cell, shown) => {
    expect(cellsOf([row(1, [cell])])[0]?.[0]).toBe(shown);
  });

  test.each(['true', '1'])('days counted from 1904, marked "%s"', (mark) => {
    const cells = [number(45108, 'd mmm yyyy'), number(0.263888888888888, 'hh:mm')];
    expect(cellsOf([row(1, cells)], `date1904="${mark}"`)).toEqual([['2027-07-02', '06:20']]);
  });

  test('cells with no address follow one another, empty ones included', () => {
    const rows = [
      `<row>${text('Date')}${text('Title')}</row>`,
      `<row r="2"><c r="A2" s="1"/>${text('Bus')}</row>`,
    ];
    expect(cellsOf(rows)).toEqual([
      ['Date', 'Title'],
      ['', 'Bus'],
    ]);
  });

  test('formatting down to the last row, and a stray cell there, add no rows between', () => {
    const formatted = Array.from({ length: 100_000 }, (_, n) => row(948_576 + n, ['<c s="1"/>'], ' ht="18"'));
    expect(cellsOf([row(1, ['Title']), ...formatted, row(1_048_576, ['x'])])).toEqual([['Title'], ['x']]);
  });
});

test.each([
  ['\ufeff<html><body><table><tr><td>Date</td></tr></table>', /web page/],
  ['<table border="1"><tr><td>Date</td></tr></table>', /web page/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  [Buffer.concat([Buffer.from('d0cf11e0', 'hex'), Buffer.from('EncryptedPackage', 'utf16le')]), /password/],
  [zipSync({ 'content.xml': strToU8('<document/>') }), /not an \.xlsx/],
  [workbook([row(1, ['Date'])]).subarray(0, 3000), /damaged/],
])('file %# is refused with its cause', (contents, cause) => {
  const bytes = Buffer.from(contents);
  expect(() => isWorkbook(bytes) && readWorkbook(bytes)).toThrow(cause);
});

test('a merged date heads its night too, and a merged mark stands under each column', async () => {
  const rows = [
    row(1, ['Date', 'Time', 'What', 'Tom', 'Noor']),
    row(2, ['2 Jul', '23:00', 'Curfew', 'x']),
    row(3, ['', '00:45', 'Bus', '', 'x']),
  ];
  const desk = new SheetDesk();
  await desk.send(workbook(rows, '', ['A2:A3', 'D2:E2']));
  expect(desk.items()).toEqual(['07-02T23:00 Curfew Noor Tom', '07-03T00:45 Bus Noor']);
});

describe('rows that are not meant', () => {
  const weekend = { id: 'w', timezone: 'Europe/London', startDate: '2027-07-02', endDate: '2027-07-04' };
  const plan = planOf(weekend, () => []);
  async function imported(rows, choices = {}) {
    const bytes = workbook([row(1, ['Date', 'Start', 'Title', 'Note']), ...rows]);
    const { preview, operations } = await importPlan(
      { bytes, choices, apply: true },
      { plan, live: plan, team: [], memory: new Map() },
    );
    return {
      ...preview,
      items: operations.map(({ after }) => `${after.start.at.slice(5, 10)} ${after.title}`),
    };
  }

  test('hidden and struck-through rows are left out, and the preview says so', async () => {
    const { items, notices } = await imported([
      row(2, ['2027-07-02', '05:30', 'Early van'], ' hidden="true"'),
      row(3, ['2027-07-02', '07:00', 'Coach']),
      row(4, [...['2027-07-02', '19:00', 'Dinner'].map(struck), 'Called off']),
    ]);
    expect(items).toEqual(['07-02 Coach']);
    expect(notices).toContain('Left out, as hidden in the sheet: row 2.');
    expect(notices).toContain('Left out, as struck through in the sheet: row 4.');
  });

  test('a day’s heading that a filter has hidden still dates its rows', async () => {
    const { items } = await imported([
      row(2, ['2027-07-02']),
      row(3, ['', '07:00', 'Coach']),
      row(4, ['2027-07-03'], ' hidden="1"'),
      row(5, ['', '08:00', 'Van']),
    ]);
    expect(items.sort()).toEqual(['07-02 Coach', '07-03 Van']);
  });

  test('one struck-through cell is asked about, and can be kept or typed again', async () => {
    const rows = [row(2, ['2027-07-02', '07:00', struck('Coach')])];
    expect(await imported(rows)).toMatchObject({ items: [], questions: [{ cell: 'C2', answer: null }] });
    expect((await imported(rows, { answers: { 'struck C2': 'keep' } })).items).toEqual(['07-02 Coach']);
    expect((await imported(rows, { cells: { C2: 'Van' } })).items).toEqual(['07-02 Van']);
  });

  test('a formula without its result is asked about', async () => {
    const { questions } = await imported([row(2, ['2027-07-02', '07:00', 'Coach', '<c><f>C2</f></c>'])]);
    expect(questions).toMatchObject([{ cell: 'D2', message: expect.stringContaining('without its result') }]);
  });
});
