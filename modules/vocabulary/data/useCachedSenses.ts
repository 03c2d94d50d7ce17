import { type SensesByForm, useDictionary } from './dictionary.queries';

/** Returns the senses that the phone holds now, and fetches the rest of `forms` for later. */
export function useCachedSenses(forms: readonly string[]): SensesByForm {
  return useDictionary(forms).sensesByForm;
}
