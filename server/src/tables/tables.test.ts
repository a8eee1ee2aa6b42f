import { expect, test } from 'vitest';

import { dayReader, MOST_ROWS, numberReader, readTable } from '.';

const fields = { name: ['Naziv'], value: ['Iznos'], note: ['Opis'] };
const read = (text, encoding = 'utf8') => readTable(Buffer.from(text, encoding), { fields });

async function valuesOf(reader, cells) {
  const { rows, columnOf } = await read(
    ['Naziv;Iznos', ...cells.map((cell) => `a;${cell}`)].join('\n'),
  );
  const readCell = reader(columnOf('value'), rows);
  return rows.map((row) => readCell(row.cells[1]));
}

test.each([';', '\t', '|'])(
  'title, blank, repeated and total rows go, split by %j',
  async (separator) => {
    const text =
      '\ufeffPregled, 2026\r\n\r\nNAZIV;Iznos (KM);Opis\r\n Čengić ;1,5;x\r\n;;\r\nNAZIV;Iznos (KM);Opis\r\nUkupno;1,5;\r\n';
    const { rows, columns } = await read(text.replaceAll(';', separator), 'utf16le');
    expect(columns.map(({ field }) => field)).toEqual(['name', 'value', 'note']);
    expect(rows).toEqual([{ number: 4, cells: ['Čengić', '1,5', 'x'] }]);
  },
);

test('a rate is not taken for the amount', async () => {
  expect((await read('Naziv;Iznos (KM/m2)\na;1')).columnOf('value')).toBeUndefined();
});

test('numbers are read as their column shows', async () => {
  expect(await valuesOf(numberReader, ['1.234', '1.234,5 KM', '150 000', '−2', 'x1'])).toEqual([
    1234,
    1234.5,
    150_000,
    -2,
    null,
  ]);
  expect(await valuesOf(numberReader, ['1.234', '"1,234.5"'])).toEqual([1.234, 1234.5]);
  expect(await valuesOf(numberReader, ['(1)', '1-', '５２,５ m²', '150,- KM'])).toEqual([
    -1, -1, 52.5, 150,
  ]);
  await expect(valuesOf(numberReader, ['1.234'])).rejects.toThrow('Column "Iznos"');
});

test('dates are read in any usual spelling', async () => {
  const spellings = [
    '05.07.2026.',
    '5. 7. 2026',
    '5.7.26',
    '2026-07-05 10:00',
    '2026-07-04T22:00:00Z',
    '20260705',
    '5. juli 2026.',
    'Jul 5, 2026',
    '46208',
  ];
  expect(await valuesOf(dayReader, spellings)).toEqual(spellings.map(() => '2026-07-05'));
  expect(await valuesOf(dayReader, ['7/5/2026', '7/25/2026', '31.02.2026.'])).toEqual([
    '2026-07-05',
    '2026-07-25',
    null,
  ]);
  await expect(valuesOf(dayReader, ['7/5/2026'])).rejects.toThrow('day or the month');
});

test('a file that cannot be read says why', async () => {
  await expect(read('')).rejects.toThrow('no table');
  await expect(read('Naziv;Iznos\n"a;1\nb;2')).rejects.toThrow('row 2');
  await expect(read('PK\x03\x04cut short')).rejects.toThrow('CSV or XLSX');
  await expect(read('a\n'.repeat(MOST_ROWS + 1))).rejects.toThrow('more than');
});
