import { act, waitFor } from '@testing-library/react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { enqueueWrite } from '@/lib/sync/syncQueue';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { lessonDeletion } from '../data/lesson.sync';
import { useLessonHistory } from '../data/useLessons';

const FIRST_PAGE = { items: [{ id: 'newer' }], nextCursor: 'next' };
const LAST_PAGE = { items: [{ id: 'older' }], nextCursor: null };

async function renderLoadedHistory() {
  fetch.mockImplementation(async ({ url }) =>
    Response.json(url.includes('cursor=next') ? LAST_PAGE : FIRST_PAGE),
  );
  const { result } = renderHookWithProviders(useLessonHistory);
  await waitFor(() => expect(result.current.lessons).toEqual(FIRST_PAGE.items));
  return result;
}

it('appends the next page', async () => {
  const result = await renderLoadedHistory();

  act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.lessons).toEqual([{ id: 'newer' }, { id: 'older' }]));
});

it('hides a lesson whose deletion is waiting to sync', async () => {
  const result = await renderLoadedHistory();
  setDeviceConnected(false);

  await act(() => enqueueWrite(lessonDeletion, { id: 'newer' }));

  expect(result.current.lessons).toEqual([]);
});
