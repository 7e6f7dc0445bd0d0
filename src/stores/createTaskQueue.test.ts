import { setTimeout } from 'node:timers/promises';
import { createTaskQueue } from './createTaskQueue';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  void enqueueTask(() => setTimeout(1).then(() => finishedTasks.push('first')));
  await enqueueTask(async () => finishedTasks.push('second'));

  expect(finishedTasks).toEqual(['first', 'second']);
});

test('continues after a task rejects', async () => {
  const enqueueTask = createTaskQueue();
  await expect(enqueueTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await enqueueTask(async () => 'result')).toBe('result');
});
