import { QueryObserver } from '@tanstack/react-query';

import { createLiveQueryOptions, createQueryClient } from './queryClient';

describe('a live query', () => {
  let queryClient;
  let subscribe;
  let unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers();
    queryClient = createQueryClient();
    unsubscribe = jest.fn();
    subscribe = jest.fn(() => unsubscribe);
  });

  afterEach(() => {
    queryClient.clear();
    jest.useRealTimers();
  });

  function observeQuery(source) {
    const options = createLiveQueryOptions({
      queryKey: ['shifts'],
      subscribe,
      onServerData: jest.fn(),
      ...source,
    });
    return new QueryObserver(queryClient, options).subscribe(jest.fn());
  }

  async function emitData(data) {
    const [onData] = subscribe.mock.lastCall;
    onData(data);
    await jest.advanceTimersByTimeAsync(0);
  }

  it('shares one listener between the observers of a key', () => {
    observeQuery();
    observeQuery();

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it('closes its listener 30 seconds after the last observer leaves', async () => {
    const removeObserver = observeQuery();
    await emitData([]);

    removeObserver();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(unsubscribe).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('ignores a cache read that finishes after the server has answered', async () => {
    observeQuery({
      readCache: () => new Promise((resolve) => setTimeout(resolve, 100, { id: 'deleted' })),
    });
    await emitData(null);

    await jest.advanceTimersByTimeAsync(100);

    expect(queryClient.getQueryData(['shifts'])).toBeNull();
  });

  it('opens a new listener when the current one fails', async () => {
    observeQuery();
    await emitData([]);
    const [, onError] = subscribe.mock.lastCall;

    onError(new Error('permission-denied'));

    expect(subscribe).toHaveBeenCalledTimes(2);
  });

  it('opens no new listener after a second error from a subscription that never loaded', async () => {
    observeQuery();
    const [, onError] = subscribe.mock.lastCall;
    onError(new Error('permission-denied'));
    await jest.advanceTimersByTimeAsync(0);

    onError(new Error('permission-denied'));

    expect(subscribe).toHaveBeenCalledTimes(1);
  });
});
