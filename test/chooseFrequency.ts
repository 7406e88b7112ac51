import { pressButton, pressControl } from './renderApp';

export async function chooseFrequency(name: string): Promise<void> {
  await pressButton(/How often$/);
  await pressControl('radio', name);
}
