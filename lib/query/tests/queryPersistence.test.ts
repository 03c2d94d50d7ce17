import { closeAccountStorage, openAccountStorage } from '@/lib/storage/accountStorage';

import { queryClient } from '../queryClient';
import { startQueryPersistence } from '../queryPersistence';

let stopPersistence: () => void;

async function startApp(userId = 'first-user') {
  await openAccountStorage(userId);
  stopPersistence = startQueryPersistence();
}

function killApp() {
  stopPersistence();
  closeAccountStorage();
  queryClient.clear();
}

function fetchLesson(id: number, persistLimit?: number) {
  jest.setSystemTime(1000 * id);
  return queryClient.fetchQuery({
    queryKey: ['lesson', id],
    queryFn: () => id,
    meta: { persistLimit },
  });
}

function getCachedLessons() {
  return queryClient.getQueriesData({ queryKey: ['lesson'] }).map(([, data]) => data);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startApp();
});

afterEach(killApp);

it('restores a query after a restart', async () => {
  await fetchLesson(1);
  killApp();

  await startApp();

  expect(getCachedLessons()).toEqual([1]);
});

it('restores nothing for another account', async () => {
  await fetchLesson(1);
  killApp();

  await startApp('second-user');

  expect(getCachedLessons()).toEqual([]);
});

it('stores no query whose persistLimit is 0', async () => {
  await fetchLesson(1, 0);
  killApp();

  await startApp();

  expect(getCachedLessons()).toEqual([]);
});

it('evicts the oldest query beyond persistLimit, across restarts', async () => {
  await fetchLesson(1, 2);
  await fetchLesson(2, 2);
  killApp();
  await startApp();

  await fetchLesson(3, 2);

  expect(getCachedLessons()).toEqual([2, 3]);
});
