import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useReminderPermission } from '../data/useReminderPermission';

async function renderAfterRefusal() {
  const onGranted = jest.fn();
  const requestPermission = jest.fn().mockResolvedValue(false);
  const { result } = renderHookWithProviders(() => useReminderPermission(onGranted), {
    services: { push: { requestPermission }, openSystemSettings: jest.fn() },
  });
  await act(() => result.current.requestPermission());
  return { result, onGranted, requestPermission };
}

async function returnToForeground() {
  focusManager.setFocused(false);
  await act(async () => focusManager.setFocused(true));
}

it('reports a refusal without calling onGranted', async () => {
  const { result, onGranted } = await renderAfterRefusal();

  expect(result.current.isRefused).toBe(true);
  expect(onGranted).not.toHaveBeenCalled();
});

it('calls onGranted after notifications are allowed in the system settings', async () => {
  const { result, onGranted, requestPermission } = await renderAfterRefusal();
  act(() => result.current.openPermissionSettings());
  requestPermission.mockResolvedValue(true);

  await returnToForeground();

  expect(onGranted).toHaveBeenCalledTimes(1);
  expect(result.current.isRefused).toBe(false);
});

it('repeats the request once for each visit to the system settings', async () => {
  const { result, requestPermission } = await renderAfterRefusal();
  act(() => result.current.openPermissionSettings());

  await returnToForeground();
  await returnToForeground();

  expect(requestPermission).toHaveBeenCalledTimes(2);
});
