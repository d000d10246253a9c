import { findRibbonIndex } from '../ribbons';

const DIAGONAL_RIBBON = {
  A: { start: 0.1, end: 0.2 },
  B: { start: 0.8, end: 0.9 },
};
const FULL_WIDTH_RIBBON = { A: { start: 0, end: 1 }, B: { start: 0, end: 1 } };

it.each([
  { x: 0.15, y: 0 },
  { x: 0.5, y: 0.5 },
  { x: 0.85, y: 1 },
])('follows the curve of a ribbon through ($x, $y)', ({ x, y }) => {
  expect(findRibbonIndex([DIAGONAL_RIBBON], x, y)).toBe(0);
});

it('accepts a point just beside a ribbon', () => {
  expect(findRibbonIndex([DIAGONAL_RIBBON], 0.25, 0)).toBe(0);
});

it('returns null for a point far from every ribbon', () => {
  expect(findRibbonIndex([DIAGONAL_RIBBON], 0.85, 0)).toBeNull();
});

it('prefers the narrower of two overlapping ribbons', () => {
  expect(findRibbonIndex([FULL_WIDTH_RIBBON, DIAGONAL_RIBBON], 0.15, 0)).toBe(
    1,
  );
});
