import type { NativeLanguage } from '@/lib/api/schema';

import { LANGUAGES } from './profileOptions';

/** Phones report Norwegian as one of its two written standards. */
const LANGUAGE_ALIASES = new Map([
  ['nb', 'no'],
  ['nn', 'no'],
]);

/** Returns the first of the phone's `languageCodes` that the app supports, or English. */
export function findNativeLanguage(languageCodes: (string | null)[]): NativeLanguage {
  for (const code of languageCodes) {
    const canonicalCode = LANGUAGE_ALIASES.get(code ?? '') ?? code;
    const language = LANGUAGES.find((candidate) => candidate === canonicalCode);
    if (language) return language;
  }
  return 'en';
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
