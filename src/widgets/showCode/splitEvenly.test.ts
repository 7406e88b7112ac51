import { splitEvenly } from './splitEvenly';
import { createSampleCode } from '../../../dev/samples/createSampleCode';

describe('splitEvenly', () => {
  it.each([
    [18, [18]],
    [17, [9, 9]],
    [8, [6, 6, 6]],
  ])('splits a code into lines of at most %i characters as %j', (maxLength, expectedLengths) => {
    expect(splitEvenly(createSampleCode(1), maxLength).map(line => line.length)).toEqual(
      expectedLengths,
    );
  });
});
