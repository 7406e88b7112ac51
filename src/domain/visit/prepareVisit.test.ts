import { prepareVisit } from './prepareVisit';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary, type SummaryOptions } from '../../../test/factories';

function listNamesByGroup(medications: SummaryOptions[]): string[][] {
  const { prescriberGroups } = prepareVisit(medications.map(createSummary), getDay(20), TODAY);
  return prescriberGroups.map(group =>
    group.renewals.map(renewal => renewal.summary.medication.name),
  );
}

describe('prepareVisit', () => {
  it('groups different spellings of one prescriber', () => {
    const names = listNamesByGroup([
      { name: 'A', prescriber: 'Dr. A Lee' },
      { name: 'B', prescriber: 'Dr Sample' },
      { name: 'C', prescriber: 'A LEE' },
    ]);

    expect(names).toEqual([['A', 'C'], ['B']]);
  });

  it('puts the prescriber with the earliest book-by date first', () => {
    const names = listNamesByGroup([
      { name: 'A', prescriber: 'Dr Example', stockUnits: 40 },
      { name: 'B', prescriber: 'Dr Sample', stockUnits: 10 },
    ]);

    expect(names).toEqual([['B'], ['A']]);
  });

  it('puts a renewal without a book-by date last', () => {
    expect(listNamesByGroup([{ name: 'A', doses: [] }, { name: 'B' }])).toEqual([['B', 'A']]);
  });

  it('ignores an appointment that has passed', () => {
    expect(prepareVisit([], getDay(-1), TODAY).appointmentDate).toBeNull();
  });

  it('keeps an appointment that is today', () => {
    expect(prepareVisit([], TODAY, TODAY).appointmentDate).toBe(TODAY);
  });

  it('omits a finished course from the current medications', () => {
    const summary = createSummary({ endDate: getDay(4), date: getDay(5) });

    expect(prepareVisit([summary], null, getDay(5)).currentSummaries).toEqual([]);
  });
});
