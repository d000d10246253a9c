import { copyPadded } from '../channelChunk';

it.each([
  ['wholly before', -4, [0, 0, 0]],
  ['partly before', -1, [0, 1, 2]],
  ['partly after', 2, [3, 4, 0]],
  ['wholly after', 9, [0, 0, 0]],
])('pads a range that lies %s the source', (_, startIndex, expected) => {
  const target = Int16Array.of(7, 7, 7);
  copyPadded(Int16Array.of(1, 2, 3, 4), startIndex, target);
  expect([...target]).toEqual(expected);
});
