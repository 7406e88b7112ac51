const MONTHS_PER_YEAR = 12;

/** Compares one yearly payment with twelve monthly ones. Rounds down, so that it never overstates. */
export function getYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  const monthlyTotal = monthlyPrice * MONTHS_PER_YEAR;
  return yearlyPrice < monthlyTotal
    ? Math.floor(((monthlyTotal - yearlyPrice) * 100) / monthlyTotal)
    : 0;
}
