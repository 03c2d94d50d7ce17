import { queryOptions } from '@tanstack/react-query';

import { devServices } from './devServices';

export const MODEL_MODES = ['normal', 'error', 'invalid_json', 'refuse_photo', 'hang'] as const;

interface ModelState {
  mode: string;
  isSampleTutor: boolean;
}

const MODEL_URL = `${devServices.apiUrl}/dev/model`;

export const modelStateQuery = queryOptions({
  queryKey: ['devModel'],
  queryFn: async (): Promise<ModelState> => (await fetch(MODEL_URL)).json(),
  meta: { persistLimit: 0 },
});

export async function setModelMode(mode: string): Promise<void> {
  await fetch(MODEL_URL, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
}
