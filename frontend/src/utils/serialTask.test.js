import { createSerialTask } from './serialTask.js';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

test('calls made during a run share one run, which starts after it', async () => {
  let finishFirstRun;
  const task = jest.fn().mockReturnValueOnce(
    new Promise((resolve) => {
      finishFirstRun = resolve;
    }),
  );
  const queueRun = createSerialTask(task);
  queueRun();
  await flushPromises();

  const laterRuns = [queueRun(), queueRun()];
  await flushPromises();
  expect(task).toHaveBeenCalledTimes(1);

  finishFirstRun();
  await Promise.all(laterRuns);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('result');
  const queueRun = createSerialTask(task);
  await expect(queueRun()).rejects.toThrow('offline');
  await expect(queueRun()).resolves.toBe('result');
});
