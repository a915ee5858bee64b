import fc from 'fast-check';

import { getNextUpdatedAt, mergeSets } from './merge';

it('mergeSets applies the additions and removals of both sides', () => {
  const setArbitrary = fc.subarray([...'abcdef']);
  fc.assert(
    fc.property(setArbitrary, setArbitrary, setArbitrary, (base, first, second) => {
      const expectedItems = [...'abcdef'].filter((item) =>
        base.includes(item)
          ? first.includes(item) && second.includes(item)
          : first.includes(item) || second.includes(item),
      );
      expect(mergeSets(base, first, second, String).sort()).toEqual(expectedItems);
    }),
  );
});

it('getNextUpdatedAt advances past a timestamp in the future', () => {
  expect(getNextUpdatedAt(5_000, 1_000)).toBe(5_001);
  expect(getNextUpdatedAt(1_000, 5_000)).toBe(5_000);
});
