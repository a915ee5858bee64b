import { CLOUD_REQUEST_TIMEOUT_MS, sendRequest } from './http-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

it('aborts a request that has no response for 15 s', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const result = sendRequest({ url: '/stalled' }).catch((error) => error);
  const { signal } = fetchMock.mock.calls[0][1];

  await jest.advanceTimersByTimeAsync(14_999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
  expect(await result).toMatchObject({ code: 'unreachable' });
});

it('lets a download exceed the timeout while it makes progress', async () => {
  let controller;
  const body = new ReadableStream({ start: (value) => void (controller = value) });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200, body });
  const response = sendRequest({ url: '/slow' });

  for (const byte of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(CLOUD_REQUEST_TIMEOUT_MS - 1);
    controller.enqueue(Uint8Array.of(byte));
  }
  controller.close();
  expect([...(await response).bytes]).toEqual([1, 2, 3]);
  expect(jest.getTimerCount()).toBe(0);
});
