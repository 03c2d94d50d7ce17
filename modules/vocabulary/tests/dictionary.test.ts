import { waitFor } from '@testing-library/react-native';

import { buildMe, buildProfile } from '@/tests/factories/me';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { MAX_CACHED_ENTRY_COUNT, useDictionary } from '../data/dictionary.queries';

/** Answers lookups in `language`, and returns the forms of each request. */
function serveDictionary({ language = 'en', failingForms = [] } = {}) {
  const requestedForms = [];
  jest.mocked(fetch).mockImplementation(async (request) => {
    const { forms } = await request.json();
    requestedForms.push(forms);
    const entries = forms
      .filter((form) => !failingForms.includes(form))
      .map((form) => ({ form, senses: [{ lemma: form, translation: language }] }));
    return new Response(JSON.stringify({ language, entries }));
  });
  return requestedForms;
}

async function lookUpForms(forms, options) {
  const { result, unmount } = renderHookWithProviders(() => useDictionary(forms), options);
  await waitFor(() => expect(result.current.sensesByForm.has(forms.at(-1))).toBe(true));
  unmount();
  return result.current.sensesByForm;
}

function buildForms(formCount) {
  return Array.from({ length: formCount }, (_, index) => `forma${index}`);
}

it('requests only the forms that the phone lacks', async () => {
  const requestedForms = serveDictionary();
  await lookUpForms(['taza']);

  await lookUpForms(['taza', 'constructor']);

  expect(requestedForms).toEqual([['taza'], ['constructor']]);
});

it('has a cached form on the first render, with no request', async () => {
  const requestedForms = serveDictionary();
  await lookUpForms(['taza', 'mesa']);

  const { result } = renderHookWithProviders(() => useDictionary(['mesa']));

  expect(result.current.sensesByForm.has('mesa')).toBe(true);
  expect(requestedForms).toHaveLength(1);
});

it('sends at most 300 forms a request, and none that is too long', async () => {
  const requestedForms = serveDictionary();

  await lookUpForms(['a'.repeat(41), ...buildForms(301)]);

  expect(requestedForms.map((forms) => forms.length)).toEqual([300, 1]);
});

it('evicts the least recently requested form when the cache is full', async () => {
  serveDictionary();
  await lookUpForms(buildForms(MAX_CACHED_ENTRY_COUNT));

  const sensesByForm = await lookUpForms(['forma0', 'taza']);

  expect(sensesByForm.size).toBe(MAX_CACHED_ENTRY_COUNT);
  expect([sensesByForm.has('forma0'), sensesByForm.has('forma1')]).toEqual([true, false]);
});

it('drops the meanings of the previous native language', async () => {
  serveDictionary();
  await lookUpForms(['taza']);
  serveDictionary({ language: 'fr' });
  const me = buildMe({ profile: buildProfile({ nativeLanguage: 'fr' }) });

  const sensesByForm = await lookUpForms(['taza'], { me });

  expect(sensesByForm.get('taza')[0].translation).toBe('fr');
});

it('reports an error when the server could not define a form', async () => {
  serveDictionary({ failingForms: ['taza'] });

  const { result } = renderHookWithProviders(() => useDictionary(['taza']));

  await waitFor(() => expect(result.current.error).not.toBeNull(), { timeout: 10_000 });
});
