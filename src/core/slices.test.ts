import { eachInSteps, runAtOnce, runInSlices } from './slices';

const numbers = Array.from({ length: 1000 }, (_, index) => index);

function* copy(onVisit = () => {}) {
  const copied = [];
  yield* eachInSteps(numbers, (number, index) => {
    copied[index] = number;
    onVisit();
  });
  return copied;
}

beforeEach(() => void jest.useFakeTimers());

test('work done at once visits every item', () => {
  expect(runAtOnce(copy())).toEqual(numbers);
});

test('slow work lets other tasks run, and gives the same result', async () => {
  let visits = 0;
  const result = runInSlices(
    copy(() => {
      visits++;
      jest.setSystemTime(Date.now() + 1);
    }),
  );
  expect(visits).toBe(0);
  await jest.advanceTimersToNextTimerAsync();
  expect(visits).toBeGreaterThan(0);
  expect(visits).toBeLessThan(numbers.length / 2);
  await jest.runAllTimersAsync();
  expect(await result).toEqual(numbers);
});
