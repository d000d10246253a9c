import { formatListDate } from '../formatDate';
import { formatAccidentals } from '../Notation';

it.each([
  ['F#m', 'F♯m'],
  ['Bbm', 'B♭m'],
  ['bVII', '♭VII'],
  ['#iv', '♯iv'],
  [
    'A is in Ab major and B in C# minor.',
    'A is in A♭ major and B in C♯ minor.',
  ],
  ['About a bit of Ebb and vibrato', 'About a bit of Ebb and vibrato'],
])('formats the accidentals of %j as %j', (text, expectedText) => {
  expect(formatAccidentals(text)).toBe(expectedText);
});

it.each([
  ['2027-01-09T00:05', 'Today'],
  ['2026-12-28T12:00', '28 Dec'],
  ['2026-01-08T12:00', '8 Jan 2026'],
])('formats the date %s as %j on 9 January 2027', (isoDate, expectedText) => {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date('2027-01-09T12:00').getTime());

  expect(formatListDate(isoDate)).toBe(expectedText);
});
