import { normalizeText, removeAccents } from '@/lib/spanish/normalize';

/** Applied in order. They merge the spellings that sound alike in at least one major variety. */
const RESPELLINGS: readonly [RegExp, string][] = [
  [/\bhi(?=[aeoáéó])/g, 'y'],
  [/c(?=[eiéí])|z/g, 's'],
  [/g(?=[eiéí])/g, 'j'],
  [/qu(?=[eiéí])|c(?!h)/g, 'k'],
  [/(^|[^c])h/g, '$1'],
  [/v/g, 'b'],
  [/ll/g, 'y'],
];

/** Respells `text` so that equal sounds have equal letters. Accents are kept: they mark stress. */
export function respellPhonetically(text: string): string {
  return RESPELLINGS.reduce(
    (respelledText, [pattern, replacement]) => respelledText.replace(pattern, replacement),
    normalizeText(text),
  );
}

/** Returns true for homophones, and for words that differ only in their marks (papa, papá). */
export function soundsAlike(firstText: string, secondText: string): boolean {
  return (
    removeAccents(respellPhonetically(firstText)) === removeAccents(respellPhonetically(secondText))
  );
}
