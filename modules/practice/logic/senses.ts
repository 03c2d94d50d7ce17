import { normalizeText } from '@/lib/spanish/normalize';

import type { WordOption } from './exercise';

type Meaning = Pick<WordOption, 'translation' | 'translationLanguage'>;

const PARENTHETICAL = /[(（[][^)）\]]*[)）\]]/g;
const SENSE_SEPARATOR = /[,;/、，；،؛]|\sor\s/;

/** Articles and infinitive markers, by ISO 639-1 code. They do not distinguish senses. */
const SENSE_PREFIXES: Record<string, RegExp> = {
  en: /^(?:to|an?|the)\s+/i,
  fr: /^(?:(?:les?|la|une?)\s+|l['’])/i,
  de: /^(?:der|die|das|eine?)\s+/i,
  it: /^(?:(?:il|lo|la|gli|le|i|un[oa]?)\s+|(?:l|un)['’])/i,
  pt: /^(?:[oa]s?|uma?)\s+/i,
  nl: /^(?:de|het|een)\s+/i,
  sv: /^(?:att|en|ett)\s+/i,
  da: /^(?:at|en|et)\s+/i,
  no: /^(?:å|en|ei|et)\s+/i,
};

/** Returns true if the translations overlap, as "car, automobile" and "a car" do. */
export function sharesSense(first: Meaning, second: Meaning): boolean {
  if (first.translation === second.translation) return true;
  const firstSenses = splitSenses(first);
  return splitSenses(second).some((sense) => firstSenses.includes(sense));
}

function splitSenses({ translation, translationLanguage }: Meaning): string[] {
  const prefix = SENSE_PREFIXES[translationLanguage] ?? '';
  return translation
    .replace(PARENTHETICAL, ' ')
    .split(SENSE_SEPARATOR)
    .map((sense) => normalizeText(sense.trim().replace(prefix, '')))
    .filter((sense) => sense !== '');
}
