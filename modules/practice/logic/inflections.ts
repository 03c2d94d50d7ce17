/** All patterns and forms in this file are in lower case, without accents or tildes. */

const NOMINAL_ENDING = '(?:[aeo]?s?|(?:e?c)?(?:it|ill)[oa]s?|isim[oa]s?|[ae]?mente)';
const VERB_ENDING =
  '(?:[aeo]|i|io|[ae](?:s|n|mos|is|d)|i(?:s|d|mos)|[ai]ste(?:is)?|(?:a|i?e)ron' +
  '|(?:ab|i|[aei]?ri|ar|i?er)a(?:s|n|mos|is)?|(?:a|i?e)se(?:s|n|mos|is)?' +
  '|[aei]?r(?:e|emos|eis|as?|an)|[aei]r|(?:a|i?e)ndo|[ai]d[oa]s?)';
const CLITICS = '(?:me|te|se|n?os|l[aeo]s?){0,2}';

/** Vowel changes in the last syllable of a verb stem, as in pensar, dormir, pedir and jugar. */
const STEM_VOWEL_CHANGES: readonly [RegExp, string][] = [
  [/e(?=[^aeiou]+u?$)/, '(?:e|ie|ye|i)'],
  [/o(?=[^aeiou]+$)/, '(?:o|h?ue|u)'],
  [/u(?=g$)/, 'ue?'],
];

/** Spelling changes at the end of a stem, as in luces, busqué, conozco, elijo and leyó. */
const STEM_ENDING_CHANGES: readonly [RegExp, string][] = [
  [/[cz]$/, '(?:c|z|zc|qu)'],
  [/gu?$/, '(?:gu?|j)'],
  [/([aeiou])$/, '$1(?:y|ig)?'],
];

/** Irregular stems, by the ending of the infinitive. They also cover compounds such as obtener. */
const IRREGULAR_STEMS: Record<string, string> = {
  tener: 'ten[gd]?|tuv',
  poner: 'pon[gd]?|pus|puest[oa]s?',
  venir: 'ven[gd]?',
  hacer: 'ha[gz]?|hi[cz]|hech[oa]s?',
  decir: 'di[gj]?|dich[oa]s?',
  traer: 'traj',
  ducir: 'duj',
  salir: 'sal[gd]?',
  valer: 'val[gd]',
  andar: 'anduv',
  querer: 'quis',
  saber: 'sup|sep|se',
  caber: 'cup|quep',
  haber: 'h|hay|hub',
  estar: 'estoy|estuv',
  volver: 'vuelt[oa]s?',
  solver: 'suelt[oa]s?',
  scribir: 'scrit[oa]s?',
  brir: 'biert[oa]s?',
  morir: 'muert[oa]s?',
  romper: 'rot[oa]s?',
};

/** Words whose stems are too short or too irregular for the rules above. */
const IRREGULAR_FORMS = new Map([
  ['ser', 'soy|eres|es|somos|sois|son|(?:er|se)a(?:s|n|mos|is)?|fu[ei].*|ser.*|sido|siendo'],
  ['ir', 'voy|va(?:ya)?(?:s|n|mos?|is)?|ve|id|ib.+|fu[ei].*|ir.*|ido|yendo'],
  ['dar', 'doy|d[ae](?:s|n|mos|is|d)?|di(?:o|ste|mos|steis|er.+)?|da[brn].*|dad[oa]s?'],
  ['ver', 'veo|ve[ai]?a?(?:s|n|mos|is|d)?|vi(?:o|ste|mos|steis|er.+|endo)?|ver.*|vist[oa]s?'],
  ['reir', 'r(?:e|i|ei)(?:[aeo](?:s|n|mos|is)?|r.*|endo|eron|ste|mos|do)?'],
  ['grande', 'gran|grandes?|grandisim[oa]s?'],
]);

/** Returns a pattern that matches `lemma` and its inflected forms. It may match too much. */
export function buildInflectionPattern(lemma: string, isVerb: boolean): RegExp {
  const infinitive = isVerb ? /^(.*[aei]r)(?:se)?$/.exec(lemma)?.[1] : undefined;
  const forms =
    IRREGULAR_FORMS.get(infinitive ?? lemma) ??
    (infinitive ? buildVerbForms(infinitive) : buildNominalForms(lemma));
  return new RegExp(`^(?:${forms})${infinitive ? CLITICS : ''}$`);
}

function buildNominalForms(lemma: string): string {
  const stem = lemma.length > 2 ? lemma.replace(/[aeo]s?$/, '') : lemma;
  return `${lemma}|${applyChanges(stem, STEM_ENDING_CHANGES)}${NOMINAL_ENDING}`;
}

function buildVerbForms(infinitive: string): string {
  const stem = applyChanges(infinitive.slice(0, -2), [
    ...STEM_VOWEL_CHANGES,
    ...STEM_ENDING_CHANGES,
  ]);
  const irregularForms = Object.entries(IRREGULAR_STEMS)
    .filter(([ending]) => infinitive.endsWith(ending))
    .map(([ending, stems]) => `${infinitive.slice(0, -ending.length)}(?:${stems})${VERB_ENDING}?`);
  return [`${stem}${VERB_ENDING}`, ...irregularForms].join('|');
}

function applyChanges(stem: string, changes: readonly [RegExp, string][]): string {
  return changes.reduce((pattern, [target, variants]) => pattern.replace(target, variants), stem);
}
