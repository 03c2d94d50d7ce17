import createClient, { type Client } from 'openapi-fetch';

import type { Level, NativeLanguage, paths, Tier } from '@/lib/api/schema';

import { API_URL } from './environment';

interface LearnerOptions {
  tier?: Tier;
  level?: Level;
  nativeLanguage?: NativeLanguage;
  timezone?: string;
  hasProfile?: boolean;
  streak?: { current: number; lastActiveDaysAgo: number };
}

export interface TestLearner {
  email: string;
  password: string;
  token: string;
  userId: string;
  /** Calls the API as this learner. Throws on an error status. */
  api: Client<paths>;
}

export async function callDevApi(method: string, path: string, body?: object) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await assertSuccess(response);
  return response.json();
}

async function assertSuccess(response: Response) {
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${await response.text()}`);
  }
}

function addApiClient(credentials: Omit<TestLearner, 'api'>): TestLearner {
  const headers = { Authorization: `Bearer ${credentials.token}` };
  const api = createClient<paths>({ baseUrl: API_URL, headers });
  api.use({ onResponse: ({ response }) => assertSuccess(response) });
  return { ...credentials, api };
}

export async function createLearner(options: LearnerOptions = {}): Promise<TestLearner> {
  return addApiClient(await callDevApi('POST', '/dev/learners', options));
}

/** Signs in to a seeded account of dev/accounts.json. Tests share it, so only read from it. */
export async function signInSeededLearner(login: { email: string; password: string }) {
  return addApiClient({ ...login, ...(await callDevApi('POST', '/auth/session', login)) });
}
