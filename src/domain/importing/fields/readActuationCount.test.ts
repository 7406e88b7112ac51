import { readActuationCount } from './readActuationCount';
import { toQuantity } from '../../quantity/quantity';

describe('readActuationCount', () => {
  it.each([
    ['salbutamol 100 microgram/actuation inhalation, 200 actuations', 200],
    ['ASMOL INHALER 100MCG 200 DOSES **Qty 2**', 200],
    ['Symbicort Rapihaler 200/6, 2 x 120 actuations', 120],
    ['Breo Ellipta 100/25 30 inhalations', 30],
    ['Flixotide inhaler 125 mcg (120-dose)', 120],
  ])('reads %j as %d', (line, count) => {
    expect(readActuationCount([line])).toBe(toQuantity(count));
  });

  it.each([
    ['is a dose', ['Asmol inhaler 100 mcg, 2 puffs']],
    ['is a dose with a frequency', ['Asmol inhaler 100 mcg, 12 puffs as needed']],
    ['is part of the strength', ['Seretide 250/25 metered dose inhaler']],
    ['is part of the brand', ['Qvar 100 metered dose inhaler']],
    ['is the prescribed quantity', ['Asmol inhaler 100 mcg Qty 400 doses']],
    ['has split digits', ['Flixotide inhaler 125 mcg, 1 20 doses']],
    ['differs between two copies', ['Asmol inhaler, 200 doses', 'Asmol inhaler, 280 doses']],
  ])('returns undefined when the number %s', (_condition, lines) => {
    expect(readActuationCount(lines)).toBeUndefined();
  });
});
