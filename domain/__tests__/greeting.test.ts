import { getGreeting } from '../greeting';

it.each([
  ['03:59', 'Good night'],
  ['04:00', 'Good morning'],
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:59', 'Good afternoon'],
  ['18:00', 'Good evening'],
  ['21:59', 'Good evening'],
  ['22:00', 'Good night'],
])('greets at %s with "%s"', (time, expected) => {
  expect(getGreeting(new Date(`2027-01-11T${time}`))).toBe(expected);
});
