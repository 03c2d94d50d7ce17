import { act } from '@testing-library/react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import type { Services } from '@/lib/services/Services';
import { eraseSession, useSession } from '@/modules/auth/data/session';
import { AppProviders } from '@/modules/home/ui/AppProviders';
import { buildMe } from '@/tests/factories/me';

import { renderRouter } from './renderRouter';

interface AppOptions {
  path?: string;
  /** Response bodies by URL path. Any other request gets a 404. */
  responses: Record<string, unknown>;
  readSession?: Services['sessionStorage']['read'];
}

afterEach(async () => {
  await act(eraseSession);
});

function createServices(readSession: Services['sessionStorage']['read']): Services {
  const resolveTo = (value?: unknown) => jest.fn().mockResolvedValue(value);
  return {
    apiUrl: 'http://localhost',
    sessionStorage: { read: readSession, write: resolveTo(), clear: resolveTo() },
    billing: {
      getPlans: resolveTo([{ id: 'yearly', period: 'year', price: 59.99, currency: 'USD' }]),
      purchase: resolveTo({ status: 'cancelled' }),
      restore: resolveTo(null),
      getEntitlement: resolveTo(null),
    },
    push: {
      requestPermission: resolveTo(true),
      getToken: resolveTo(null),
      scheduleDaily: resolveTo(),
      cancelReminders: resolveTo(),
      addTapListener: () => jest.fn(),
    },
    photoPicker: {
      isCameraDenied: resolveTo(false),
      takePhoto: resolveTo({ status: 'cancelled' }),
      chooseFromGallery: resolveTo({ status: 'cancelled' }),
      getPendingPhoto: resolveTo(null),
      createUploadPart: jest.fn(),
    },
    audioPlayer: { play: resolveTo(), stop: jest.fn() },
    deviceSpeech: { speak: resolveTo('finished'), stop: jest.fn() },
    speechRecognition: {
      getStatus: resolveTo('granted'),
      requestPermission: resolveTo(true),
      start: jest.fn(),
      stop: jest.fn(),
    },
    openSystemSettings: resolveTo(),
  };
}

/** Launches the real route tree at `path`, signed in unless `readSession` says otherwise. */
export function renderApp({
  path = '/',
  responses,
  readSession = async () => JSON.stringify({ token: 'test-token', userId: buildMe().userId }),
}: AppOptions) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    const body = responses[new URL(request.url).pathname];
    return body === undefined
      ? Response.json({ code: 'not_found', message: 'Not found.' }, { status: 404 })
      : Response.json(body);
  });
  setDeviceConnected(true);
  useSession.setState(useSession.getInitialState(), true);

  const services = createServices(readSession);
  return renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}
