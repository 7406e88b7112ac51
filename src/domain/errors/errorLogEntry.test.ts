import { createErrorLogEntry } from './errorLogEntry';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { SyncError } from '../sync/SyncError';

const serializeEntry = (error: unknown) => JSON.stringify(createErrorLogEntry('save', error, 0));

describe('createErrorLogEntry', () => {
  it('holds the name and code of the error and of its cause', () => {
    const error = new SyncError('unavailable', 'failed', { cause: new TypeError('failed') });

    expect(createErrorLogEntry('sync', error, 0).errors).toEqual([
      'SyncError unavailable',
      'TypeError',
    ]);
  });

  it('holds the position of a Hermes stack frame without its path', () => {
    const stack = 'Error: failed\n    at planPickup (address at /data/index.android.bundle:1:2345)';

    expect(createErrorLogEntry('save', { message: 'failed', stack }, 0).frames).toEqual([
      'planPickup:1:2345',
    ]);
  });

  it.each([
    ['the message', new Error('Warfarin is invalid')],
    ['the message of a cause', new Error('failed', { cause: new Error('Warfarin') })],
    ['a message that resembles a stack frame', new Error('note:\n    at Warfarin (clinic:9:30)')],
    ['a thrown string', 'Warfarin'],
  ])('omits a name in %s', (_location, error) => {
    expect(serializeEntry(error)).not.toContain('Warfarin');
  });

  it('omits a code field that holds an eScript code', () => {
    const code = createSampleCode(1);

    expect(serializeEntry({ code })).not.toContain(code);
  });
});
