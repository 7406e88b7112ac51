import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { fillField, flushPromises, pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

async function chooseSuggestion(query: string, name: RegExp) {
  await fillField('Name', query);
  await pressButton(name);
}

async function saveMedication() {
  await fillField('Morning', '1');
  await fillField('Current stock', '28');
  await pressButton('Save');
  return selectAllSummaries((await createTestDevice(services)).getState())[0]?.medication;
}

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services);
  await pressButton(/^Type it in/);
});

describe('a chosen suggestion', () => {
  beforeEach(() => chooseSuggestion('norspen', /^Norspan/));

  it('saves its name, ingredient and form with the chosen strength', async () => {
    await pressControl('radio', '10 mcg/hour');

    expect(await saveMedication()).toMatchObject({
      name: 'Norspan',
      ingredient: 'buprenorphine',
      strength: '10 mcg/hour',
      form: 'patch',
      unit: 'patch',
    });
  });

  it('fills no strength, dose or count', () => {
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
  });

  it('accepts a strength that the catalog lacks', async () => {
    await pressControl('radio', '10 mcg/hour');
    await pressButton('Other strengths');
    await pressControl('radio', 'Other');
    await fillField('Strength', '7.5 mcg/hour');

    expect((await saveMedication())?.strength).toBe('7.5 mcg/hour');
  });

  it('passes no strength to a suggestion with another ingredient', async () => {
    await pressControl('radio', '10 mcg/hour');
    await pressButton('Change Norspan');
    await chooseSuggestion('lipit', /^Lipitor/);

    expect(await saveMedication()).toMatchObject({ ingredient: 'atorvastatin', strength: '' });
  });

  it('passes no ingredient to a typed name', async () => {
    await pressButton('Change Norspan');
    await fillField('Name', 'Samplex');

    expect((await saveMedication())?.ingredient).toBe('');
  });
});

describe('a typed name', () => {
  beforeEach(() => fillField('Name', 'lip'));

  it('is saved unchanged after "Use as typed"', async () => {
    await pressButton(/^Use as typed/);

    expect(await saveMedication()).toMatchObject({ name: 'lip', ingredient: '' });
  });

  it.each([
    ['Strength', 'focus'],
    ['Name', 'submitEditing'],
    ['Morning', 'changeText'],
  ])('loses its suggestions when %s gets a %s event', async (label, eventName) => {
    const suggestion = screen.getByText('Lipitor');

    fireEvent(screen.getByLabelText(label), eventName, '1');
    await flushPromises();

    expect(suggestion).not.toBeOnTheScreen();
  });

  it('is saved with the fields under "More details"', async () => {
    await pressButton(/^More details/);
    await fillField('Directions', ' With  food ');
    await fillField('What it’s for', 'Cholesterol');
    await fillField('Active ingredient', 'atorvastatin');

    expect(await saveMedication()).toMatchObject({
      directions: 'With food',
      purpose: 'Cholesterol',
      ingredient: 'atorvastatin',
    });
  });
});
