import { inferIngredient } from './inferIngredient';

describe('inferIngredient', () => {
  it.each([
    ['Metformin hydrochloride MR', 'metformin'],
    ['Apo-Atorvastatin', 'atorvastatin'],
    ['Metoprolol succinate MR', 'metoprolol succinate'],
    ['Zoloft', 'sertraline'],
    ['Atorvastatin (lipitor)', 'atorvastatin'],
    ['Atorvastatin (new pack)', 'atorvastatin'],
    ['Samplex (samplamine)', 'samplamine'],
    ['Samplamine (Samplex)', ''],
    ['Samplex (sandoz)', ''],
  ])('reads %j as %j', (name, ingredient) => {
    expect(inferIngredient(name)).toBe(ingredient);
  });

  it.each([
    ['Calmurid', 'also contains lactic acid'],
    ['Logicin Rapid Relief', 'names more than one product'],
  ])('returns no ingredient for %s, which %s', name => {
    expect(inferIngredient(name)).toBe('');
  });
});
