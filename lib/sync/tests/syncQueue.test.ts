import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { ApiError, NetworkError } from '@/lib/api/errors';
import { closeAccountStorage, openAccountStorage } from '@/lib/storage/accountStorage';

import { defineSyncOperation } from '../syncOperation';
import { enqueueWrite, flushSyncQueue, startSyncQueue, useSyncQueue } from '../syncQueue';

const send = jest.fn();
const onRejected = jest.fn();
const operation = defineSyncOperation<number>({ type: 'test.write', send, onRejected });

let stopSyncQueue: () => void;

async function startApp(userId = 'first-user') {
  await openAccountStorage(userId);
  stopSyncQueue = startSyncQueue();
}

function killApp() {
  stopSyncQueue();
  closeAccountStorage();
}

async function writeAndFlush(...payloads: number[]) {
  for (const payload of payloads) await enqueueWrite(operation, payload);
  await flushSyncQueue();
}

function getPendingPayloads() {
  return useSyncQueue.getState().entries.map(({ payload }) => payload);
}

beforeEach(async () => {
  send.mockReset();
  onRejected.mockReset();
  await startApp();
});

afterEach(killApp);

it('sends writes in order', async () => {
  await writeAndFlush(1, 2, 3);

  expect(send.mock.calls.flat()).toEqual([1, 2, 3]);
});

it('shows a write as pending before it is stored', () => {
  void enqueueWrite(operation, 1);

  expect(getPendingPayloads()).toEqual([1]);
});

it.each([402, 404, 413, 422])(
  'reports a write refused with %i and sends the next',
  async (status) => {
    const error = new ApiError(status, 'refused', 'Refused.');
    send.mockRejectedValueOnce(error);

    await writeAndFlush(1, 2);

    expect(onRejected.mock.calls).toEqual([[1, error]]);
    expect(getPendingPayloads()).toEqual([]);
  },
);

it.each([
  ['a network error', new NetworkError()],
  ['status 401', new ApiError(401, 'unauthorized', 'Sign in.')],
  ['status 429', new ApiError(429, 'rate_limited', 'Wait.')],
  ['status 500', new ApiError(500, 'internal_error', 'Sorry.')],
  ["a proxy's 404 page", new Error('Unexpected response with status 404')],
])('keeps every write after %s', async (_description, error) => {
  send.mockRejectedValue(error);

  await writeAndFlush(1, 2);

  expect(getPendingPayloads()).toEqual([1, 2]);
});

it("does not load another account's writes", async () => {
  send.mockRejectedValue(new NetworkError());
  await writeAndFlush(1);
  killApp();

  await startApp('second-user');

  expect(getPendingPayloads()).toEqual([]);
});

it('applies every write once and in order, whenever the network drops or the app is killed', async () => {
  const events = fc.array(fc.constantFrom('write', 'flush', 'kill'), { maxLength: 30 });
  const faults = fc.array(fc.constantFrom('none', 'drop_request', 'drop_response'), {
    maxLength: 30,
  });

  await fc.assert(
    fc.asyncProperty(events, faults, async (eventList, faultList) => {
      killApp();
      await AsyncStorage.clear();
      const remainingFaults = [...faultList];
      // Like the API, this server ignores the repeat of its latest write.
      const appliedWrites: number[] = [];
      send.mockImplementation(async (payload) => {
        const fault = remainingFaults.shift() ?? 'none';
        if (fault !== 'drop_request' && appliedWrites.at(-1) !== payload)
          appliedWrites.push(payload);
        if (fault !== 'none') throw new NetworkError();
      });
      await startApp();

      const expectedWrites: number[] = [];
      for (const event of eventList) {
        if (event === 'write') {
          expectedWrites.push(expectedWrites.length);
          await enqueueWrite(operation, expectedWrites.length - 1);
        } else if (event === 'flush') {
          await flushSyncQueue();
        } else {
          killApp();
          await startApp();
        }
      }
      for (let attempt = 0; attempt <= faultList.length; attempt++) await flushSyncQueue();

      expect(appliedWrites).toEqual(expectedWrites);
      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    }),
  );
});
