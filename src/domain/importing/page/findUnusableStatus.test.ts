import { findUnusableStatus, readAvailability } from './findUnusableStatus';

describe('findUnusableStatus', () => {
  it.each([
    ['Your doctor has cancelled this prescription', 'cancelled'],
    ['Dr. Sample ceased your script on 3 Jan.', 'ceased'],
    ['Cancelled by your doctor', 'cancelled'],
    ['Dispensed by Example Pharmacy on 3 Jan', 'dispensed'],
    ['Dispensed at St. Kilda Chemist, Sunday 3rd January 2027', 'dispensed'],
    ['Thank you. Supplied on 03/01/2027.', 'dispensed'],
    ['This QR code has been used.', 'dispensed'],
    ['This has been used', 'dispensed'],
    ['Already used', 'dispensed'],
    ['This prescription is no longer valid.', 'inactive'],
    ['Your script for sertraline 50 mg is no longer valid, if unsure ask your doctor.', 'inactive'],
    ['No longer valid', 'inactive'],
    ['This token can no longer be used.', 'inactive'],
    ['This link is no longer valid', 'inactive'],
    ['Sorry, this prescription is not valid.', 'inactive'],
    ["This prescription can't be dispensed.", 'inactive'],
    ['This prescription is no longer able to be dispensed', 'inactive'],
    ['Your doctor has stopped this prescription.', 'ceased'],
    ['The prescriber has cancelled the prescription.', 'cancelled'],
    ['Dispensed by Example Pharmacy on January 3', 'dispensed'],
    ['Dispensed at Example Pharmacy yesterday', 'dispensed'],
    ['All repeats have been used.', 'dispensed'],
    ['Status: Inactive', 'inactive'],
    ['Status: Not active', 'inactive'],
    ['Status: Inactive (dispensed)', 'dispensed'],
  ])('reads %j as %s', (line, expectedStatus) => {
    expect(findUnusableStatus([line])).toBe(expectedStatus);
  });

  it.each([
    'Once this is dispensed, the code is no longer valid.',
    'This code is no longer valid once it has been used.',
    'The token is cancelled when your doctor issues another.',
    'If your doctor has cancelled this prescription, ask for another.',
    'Your doctor has not cancelled this prescription.',
    "The pharmacy hasn't dispensed this prescription.",
    'Ask the pharmacy that dispensed your medicine.',
    'This code has not been used.',
    'Your previous code is no longer valid.',
    'This prescription is invalid without a signature.',
    'Your medicine is dispensed by a pharmacist.',
    'This code can no longer be used after it is dispensed.',
    'This code cannot be used twice.',
    'This script cannot be dispensed before 3 Feb.',
    'This script is not valid after 4 Aug 2027.',
    'Call us in case this script has been cancelled.',
    'Your doctor cancelled the previous prescription.',
    'To be dispensed by 4 Aug 2027',
    'Status: Not valid before 3 Feb',
  ])('reads no status from %j', line => {
    expect(findUnusableStatus([line])).toBeNull();
  });
});

describe('readAvailability', () => {
  it.each([
    ['Status: Active', 'active'],
    ['Status: Not yet dispensed', 'active'],
    ['Status: On hold', 'unknown'],
    ['Status: Pending', 'unknown'],
    ['Repeats left: 3', 'unstated'],
  ])('reads %j as %s', (line, expectedAvailability) => {
    expect(readAvailability([line])).toBe(expectedAvailability);
  });
});
