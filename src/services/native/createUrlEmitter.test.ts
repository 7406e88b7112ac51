import { createUrlEmitter } from './createUrlEmitter';

it('delivers only the latest buffered URL', () => {
  const { emitUrl, subscribeToUrls } = createUrlEmitter();
  const listener = jest.fn();
  emitUrl('daysworth://home');
  emitUrl('daysworth://box');

  subscribeToUrls(listener);

  expect(listener.mock.calls).toEqual([['daysworth://box']]);
});

it('does not deliver a buffered URL to a second subscription', () => {
  const { emitUrl, subscribeToUrls } = createUrlEmitter();
  const secondListener = jest.fn();
  emitUrl('daysworth://box');
  const unsubscribe = subscribeToUrls(jest.fn());
  unsubscribe();

  subscribeToUrls(secondListener);

  expect(secondListener).not.toHaveBeenCalled();
});

it('buffers a URL that arrives between two subscriptions', () => {
  const { emitUrl, subscribeToUrls } = createUrlEmitter();
  const secondListener = jest.fn();
  const unsubscribe = subscribeToUrls(jest.fn());
  unsubscribe();
  emitUrl('daysworth://box');

  subscribeToUrls(secondListener);

  expect(secondListener).toHaveBeenCalledWith('daysworth://box');
});
