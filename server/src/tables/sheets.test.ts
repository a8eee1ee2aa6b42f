import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readSheets } from './sheets';

const widest = (rows) => rows[0]?.length ?? 0;

test('Windows-1250 letters are right even after a megabyte of plain ASCII', async () => {
  const cengic = Buffer.from('\xc8engi\xe6 Vila;Ilid\x9ea;Ko\x9aevo\n', 'latin1');
  const [rows] = await readSheets(
    Buffer.concat([Buffer.from('Otoka;Stup;Vraca\n'.repeat(65_000)), cengic]),
    widest,
  );
  expect(rows[65_000]).toEqual(['Čengić Vila', 'Ilidža', 'Koševo']);
});

test('a workbook that would unpack past the limit is refused from its index', async () => {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(2 ** 20) }));
  const unpackedSizeField = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(600 * 2 ** 20, unpackedSizeField);
  await expect(readSheets(zip, widest)).rejects.toThrow('over 500 MB');
});
