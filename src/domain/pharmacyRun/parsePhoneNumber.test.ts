import { parsePhoneNumber } from './parsePhoneNumber';

it.each([
  ['(02) 5550 1234', '0255501234'],
  ['0491\u2011570\u2011006', '0491570006'],
  ['+61 (0)2 5550 1234', '+61255501234'],
  ['Ph. 02 5550 1234 ext 2', '0255501234'],
  ['0491 570 006?body=x', '0491570006'],
  ['12345', null],
  ['', null],
])('parses %j as %j', (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
});
