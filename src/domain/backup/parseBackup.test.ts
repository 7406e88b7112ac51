import fc from 'fast-check';

import { BackupError } from './BackupError';
import { parseBackup } from './parseBackup';
import { VERSION_1_BACKUP } from '../../../test/backups';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

const CONTENT = JSON.parse(VERSION_1_BACKUP);
const COMPACT_TEXT = JSON.stringify(CONTENT);

function expectRejection(text: string, expectedError: Partial<BackupError>) {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining(expectedError));
}

describe('parseBackup', () => {
  it.each([
    ['a byte-order mark', `\ufeff${COMPACT_TEXT}`],
    ['CRLF line endings', JSON.stringify(CONTENT, null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(CONTENT, null, '\t')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(CONTENT).reverse()))],
  ])('reads a backup that an editor saved with %s', (_change, text) => {
    expect(parseBackup(text)).toEqual(parseBackup(COMPACT_TEXT));
  });

  it.each([
    ['an empty file', ' \n', 'empty'],
    ['a PDF', '%PDF-1.7', 'notBackup'],
    ['other JSON', '{"version":1,"records":[]}', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['the first half of a backup', COMPACT_TEXT.slice(0, COMPACT_TEXT.length / 2), 'truncated'],
    [
      'a later version with other fields',
      `{"format":"daysworth-backup","version":${RECORD_VERSION + 1}}`,
      'newerVersion',
    ],
  ] as const)('rejects %s', (_file, text, code) => {
    expectRejection(text, { code });
  });

  it('rejects a backup that is truncated at any length', () => {
    fc.assert(
      fc.property(fc.nat(COMPACT_TEXT.length - 1), length => {
        expect(() => parseBackup(COMPACT_TEXT.slice(0, length))).toThrow(BackupError);
      }),
      { seed: 1 },
    );
  });

  it('names the index of an invalid record', () => {
    expectRejection(COMPACT_TEXT.replace('"name":"Me"', '"name":5'), {
      code: 'invalidField',
      fieldPath: 'records[0]',
    });
  });

  it('rejects an updatedAt that later timestamps could not safely exceed', () => {
    const records = [{ ...CONTENT.records[0], updatedAt: Number.MAX_SAFE_INTEGER }];

    expectRejection(JSON.stringify({ ...CONTENT, records }), { fieldPath: 'records[0]' });
  });

  it('rejects two versions of one record', () => {
    const records = [CONTENT.records[0], CONTENT.records[0]];

    expectRejection(JSON.stringify({ ...CONTENT, records }), { fieldPath: 'records' });
  });
});
