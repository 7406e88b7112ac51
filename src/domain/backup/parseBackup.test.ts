import { Buffer } from 'buffer';
import fc from 'fast-check';

import { BackupError } from './BackupError';
import { decodeBackup, parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';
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

  it.each(['medicationId', 'profileId'])('rejects a %s that names no record', field => {
    const text = COMPACT_TEXT.replace(new RegExp(`"${field}":"[^"]+"`), `"${field}":"missing"`);

    expectRejection(text, { code: 'missingOwner' });
  });

  it('accepts an export of a database that has lost a medication', () => {
    const { records } = parseBackup(COMPACT_TEXT);
    const lostRecord = records.find(record => record.table === 'medications');

    const text = serializeBackup(
      records.filter(record => record !== lostRecord),
      new Date(),
    );

    expect(() => parseBackup(text)).not.toThrow();
  });

  it('stops at the first record of 15 MB of empty objects', () => {
    const text = COMPACT_TEXT.replace('"records":[', `"records":[${'{},'.repeat(5_000_000)}`);

    expectRejection(text, { fieldPath: 'records[0]' });
  });

  it.each([
    ['startDate', '0001-01-01'],
    ['expiryDate', '9999-12-31'],
    ['exportedAt', '9999-12-31T23:00:00Z'],
    ['prescriptionId', 'a'.repeat(200)],
  ])('rejects an out-of-range %s', (field, value) => {
    const text = serializeBackup(parseBackup(COMPACT_TEXT).records, new Date());

    expectRejection(
      text.replaceAll(new RegExp(`"${field}":"[^"]+"`, 'g'), `"${field}":"${value}"`),
      { code: 'invalidField' },
    );
  });

  it('rejects an unknown field that is too deeply nested to be stored', () => {
    const nestedArrays = `${'['.repeat(1000)}${']'.repeat(1000)}`;

    expectRejection(COMPACT_TEXT.replace('"name":"Me"', `"name":"Me","extra":${nestedArrays}`), {
      code: 'invalidField',
    });
  });

  it('rejects two versions of one record', () => {
    const records = [CONTENT.records[0], CONTENT.records[0]];

    expectRejection(JSON.stringify({ ...CONTENT, records }), { fieldPath: 'records' });
  });
});

describe('decodeBackup', () => {
  it('decodes UTF-8', () => {
    expect(decodeBackup(Buffer.from('Renée ½ 💊'))).toBe('Renée ½ 💊');
  });

  it.each([
    ['Latin-1', Buffer.from('Renée', 'latin1')],
    ['UTF-16', Buffer.from('\ufeff{}', 'utf16le')],
  ])('rejects %s', (_encoding, bytes) => {
    expect(() => decodeBackup(bytes)).toThrow(expect.objectContaining({ code: 'notUtf8' }));
  });
});
