import { dropChancePostings } from '../search/dropChancePostings';

const LANDMARKS = [
  { hash: 1, timeIndex: 1000 },
  { hash: 2, timeIndex: 1020 },
];

function createPostings(recordingId: number, ...timeIndices: number[]) {
  return timeIndices.map((timeIndex, index) => ({
    recordingId,
    timeIndex,
    hash: LANDMARKS[index].hash,
  }));
}

it.each([
  ['later', 30_000, 30_022],
  ['earlier', 0, 18],
])(
  'keeps a song that has both landmarks %s than the query',
  (_, ...timeIndices) => {
    const postings = createPostings(14_000_000, ...timeIndices);

    expect(dropChancePostings(LANDMARKS, postings)).toEqual(postings);
  },
);

it('drops a song whose time offsets disagree', () => {
  expect(dropChancePostings(LANDMARKS, createPostings(1, 500, 600))).toEqual(
    [],
  );
});

it('does not join the postings of two songs', () => {
  const postings = [...createPostings(1, 500), ...createPostings(2, 500)];

  expect(dropChancePostings(LANDMARKS, postings)).toEqual([]);
});
