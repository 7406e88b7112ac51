/** Every text carries its medication's number, so a test can find it on a printed page. */
export function listLongNameSamples(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const number = String(index + 1).padStart(2, '0');
    return {
      name: `Sample${number} hydrochlorothiazide with amlodipine and valsartan film-coated tablets`,
      directions: `With meal ${number}`,
      purpose: `condition ${number}`,
    };
  });
}
