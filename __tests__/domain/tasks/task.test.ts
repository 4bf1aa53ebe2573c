import { runTask, scaleProgress, TaskCancelledError } from '../../../src/domain/tasks/task';

/** Each step advances the fake clock past the end of a time slice. */
function* runSlowSteps(stepCount) {
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    jest.setSystemTime(Date.now() + 20);
    yield stepIndex / stepCount;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('resolves with the return value of the task', async () => {
  await expect(runTask(runSlowSteps(2))).resolves.toBe('result');
});

test('reports progress after each time slice', async () => {
  const fractions = [];
  await runTask(runSlowSteps(4), { onProgress: fraction => fractions.push(fraction) });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('lets an event cancel the task between two time slices', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(runTask(runSlowSteps(4), { signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
});

test('scales the progress of a subtask into an interval', () => {
  expect([...scaleProgress(runSlowSteps(2), 0.5, 1)]).toEqual([0.75, 1]);
});
