import { clearToasts, expireToasts, showToast, undoToast, useToastStore } from './toastStore';

const onExpire = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onExpire.mockClear();
  showToast({ message: 'Obrisano', onExpire });
});

afterEach(() => {
  clearToasts();
  jest.useRealTimers();
});

it('leaves 5 seconds for an undo', () => {
  jest.advanceTimersByTime(4999);
  expect(onExpire).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(onExpire).toHaveBeenCalledTimes(1);
});

it('does not expire after an undo', () => {
  undoToast(useToastStore.getState().toasts[0]);
  jest.runAllTimers();

  expect(onExpire).not.toHaveBeenCalled();
});

it('expires once when it is ended early', () => {
  expireToasts();
  jest.runAllTimers();

  expect(onExpire).toHaveBeenCalledTimes(1);
});
