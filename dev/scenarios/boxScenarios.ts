import type { Scenario } from './Scenario';

export const seedBoxShortfall: Scenario = async () => {};

/** Gives the active profile a 7-day box that was filled two days ago. */
export const seedFilledBox: Scenario = async () => {};
