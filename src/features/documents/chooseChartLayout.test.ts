import { type ChartLayout, chooseChartLayout } from './chooseChartLayout';
import { createMedication } from '../../../test/factories';

function chooseLayout(rowsPerSlot: number): ChartLayout {
  const grid = (['morning', 'evening'] as const).map(slot => ({
    slot,
    heading: slot,
    rows: Array.from({ length: rowsPerSlot }, () => ({
      medication: createMedication(),
      title: 'Metformin 500 mg',
      details: '',
      unit: 'tablets',
      doses: [],
    })),
  }));
  return chooseChartLayout(grid, 'Week chart', []);
}

describe('chooseChartLayout', () => {
  it('uses the largest type for a few rows', () => {
    expect(chooseLayout(3).style.fontSize).toBe(12);
  });

  it('puts 60 rows in two grids side by side', () => {
    expect(chooseLayout(30).style.gridCount).toBe(2);
  });

  it('gives each slot its own grid in legible type when no layout fits a page', () => {
    expect(chooseLayout(80)).toMatchObject({
      style: { fontSize: 9, gridCount: 1 },
      grids: [[{ slot: 'morning' }], [{ slot: 'evening' }]],
    });
  });
});
