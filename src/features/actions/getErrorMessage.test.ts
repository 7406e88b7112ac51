import { getErrorMessage } from './getErrorMessage';

describe('getErrorMessage', () => {
  it.each([
    ['SQLite', new Error('[SqlExecutionError] database or disk is full')],
    ['Android', new Error('write failed: ENOSPC (No space left on device)')],
    ['iOS', { code: 'ENSCOCOAERRORDOMAIN640', message: 'Le volume est plein.' }],
    ['a cause', new Error('failed', { cause: new Error('database or disk is full') })],
  ])('mentions free space for a full disk that %s reports', (_source, error) => {
    expect(getErrorMessage(error)).toContain('free space');
  });

  it.each([new TypeError('undefined is not a function'), new Error('disk I/O error'), null])(
    'does not mention free space for %s',
    error => {
      expect(getErrorMessage(error)).not.toContain('space');
    },
  );
});
