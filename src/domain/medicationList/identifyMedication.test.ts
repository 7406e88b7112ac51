import { identifyMedication } from './identifyMedication';
import { createMedication } from '../../../test/factories';

describe('identifyMedication', () => {
  it.each([
    [
      { name: 'Lipitor', aliases: ['Lorstat (atorvastatin)'] },
      'Atorvastatin',
      ['Lipitor', 'Lorstat'],
    ],
    [{ name: 'Atorvastatin', aliases: ['Lipitor', 'LIPITOR'] }, 'Atorvastatin', ['Lipitor']],
    [{ name: 'Atorvastatin', aliases: ['APO-Atorvastatin'] }, 'Atorvastatin', ['APO-Atorvastatin']],
    [{ name: 'Diabex XR' }, 'Metformin XR', ['Diabex XR']],
    [{ name: 'Heart tablet', ingredient: 'digoxin' }, 'Digoxin', ['Heart tablet']],
    [{ name: 'Unlisted remedy' }, 'Unlisted remedy', []],
  ])('names %j by its ingredient and brands', (fields, name, brands) => {
    expect(identifyMedication(createMedication(fields))).toMatchObject({ name, brands });
  });
});
