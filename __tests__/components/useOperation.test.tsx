import { act, renderHook } from '@testing-library/react-native';
import { useOperation } from '../../src/components/useOperation';
import { TaskCancelledError } from '../../src/domain/tasks/task';
import { UserError } from '../../src/domain/userError';

const createPendingWork = () => jest.fn(() => new Promise(() => undefined));

test('ignores a second run while the first is pending', async () => {
  const { result } = await renderHook(useOperation);
  const work = createPendingWork();
  await act(() => {
    result.current.run(work);
    result.current.run(work);
  });
  expect(work).toHaveBeenCalledTimes(1);
});

test('aborts the work when its screen unmounts', async () => {
  const { result, unmount } = await renderHook(useOperation);
  const work = createPendingWork();
  await act(() => void result.current.run(work));
  await unmount();
  expect(work.mock.calls[0][0].signal.aborted).toBe(true);
});

test('exposes the message and detail of a failure', async () => {
  const { result } = await renderHook(useOperation);
  await act(() => result.current.run(() => Promise.reject(new UserError('Message', 'Detail'))));
  expect(result.current.error).toEqual({ message: 'Message', detail: 'Detail' });
});

test('does not treat a cancellation as a failure', async () => {
  const { result } = await renderHook(useOperation);
  await act(() => result.current.run(() => Promise.reject(new TaskCancelledError())));
  expect(result.current).toMatchObject({ isRunning: false, error: null });
});
