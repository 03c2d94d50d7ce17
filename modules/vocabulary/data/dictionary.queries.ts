import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { LookupEntry, NativeLanguage, WordSense } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';
import { flushSyncQueue } from '@/lib/sync/syncQueue';
import { useProfile } from '@/modules/auth/data/learner';

import { MAX_FORM_LENGTH } from '../logic/lookupQuery';

/** At about 150 bytes an entry, the stored dictionary stays near 450 KB. */
export const MAX_CACHED_ENTRY_COUNT = 3000;
const MAX_FORMS_PER_REQUEST = 300;

export type SensesByForm = ReadonlyMap<string, WordSense[]>;

interface CachedDictionary {
  language: NativeLanguage;
  /** Least recently requested first. */
  entries: LookupEntry[];
}

interface DictionaryLookup {
  /** Every cached form, which may not yet include all the requested ones. */
  sensesByForm: SensesByForm;
  error: Error | null;
  refetch: () => void;
}

const dictionaryQuery = queryOptions<CachedDictionary>({
  queryKey: ['dictionary'],
  queryFn: skipToken,
  structuralSharing: false,
});

const EMPTY_INDEX: SensesByForm = new Map();
const indexes = new WeakMap<CachedDictionary, SensesByForm>();

/** Reads the phone's dictionary, and fetches those of `forms` (see `toWordForm`) that it lacks. */
export function useDictionary(forms: readonly string[]): DictionaryLookup {
  const language = useProfile().nativeLanguage;
  const sensesByForm = getIndex(useQuery(dictionaryQuery).data, language);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['dictionaryLookup', language, forms],
    queryFn: () => cacheMissingForms(forms, language),
    enabled: findMissingForms(forms, sensesByForm).length > 0,
    gcTime: 0,
    meta: { persistLimit: 0 },
  });
  return { sensesByForm, error: isFetching ? null : error, refetch };
}

function getIndex(
  dictionary: CachedDictionary | undefined,
  language: NativeLanguage,
): SensesByForm {
  if (dictionary?.language !== language) return EMPTY_INDEX;
  const index =
    indexes.get(dictionary) ??
    new Map(dictionary.entries.map(({ form, senses }) => [form, senses]));
  indexes.set(dictionary, index);
  return index;
}

function findMissingForms(forms: readonly string[], sensesByForm: SensesByForm): string[] {
  return forms.filter((form) => form.length <= MAX_FORM_LENGTH && !sensesByForm.has(form));
}

async function cacheMissingForms(
  forms: readonly string[],
  language: NativeLanguage,
): Promise<null> {
  // The server answers in the profile's language, and a change to it may still be queued.
  await flushSyncQueue();
  const readIndex = (): SensesByForm =>
    getIndex(queryClient.getQueryData(dictionaryQuery.queryKey), language);

  const missingForms = findMissingForms(forms, readIndex());
  for (let index = 0; index < missingForms.length; index += MAX_FORMS_PER_REQUEST) {
    const body = { forms: missingForms.slice(index, index + MAX_FORMS_PER_REQUEST) };
    storeEntries(await callApi((api) => api.POST('/dictionary/lookup', { body })), forms);
  }

  const failedCount = findMissingForms(forms, readIndex()).length;
  if (failedCount > 0) throw new Error(`The lookup returned no entry for ${failedCount} forms`);
  return null;
}

/** Adds `result`, and moves the cached `requestedForms` to the end so that they are evicted last. */
function storeEntries(result: CachedDictionary, requestedForms: readonly string[]): void {
  queryClient.setQueryData(dictionaryQuery.queryKey, (dictionary) => {
    const index = new Map(getIndex(dictionary, result.language));
    for (const form of requestedForms) {
      const senses = index.get(form);
      index.delete(form);
      if (senses) index.set(form, senses);
    }
    result.entries.forEach(({ form, senses }) => index.set(form, senses));
    const entries = Array.from(index, ([form, senses]) => ({ form, senses }));
    return { language: result.language, entries: entries.slice(-MAX_CACHED_ENTRY_COUNT) };
  });
}
