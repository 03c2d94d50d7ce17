import { soundsAlike } from '../logic/pronunciation';
import { sharesSense } from '../logic/senses';

function compareMeanings(translationLanguage, first, second) {
  return sharesSense(
    { translation: first, translationLanguage },
    { translation: second, translationLanguage },
  );
}

describe('sharesSense', () => {
  it.each([
    ['en', 'to be (location, state)', 'to be (essence)'],
    ['en', 'a tool; an implement', 'Tool'],
    ['en', 'boy or young adult', 'child/boy'],
    ['fr', 'l’ordinateur', 'un ordinateur'],
    ['de', 'das Auto', 'Wagen, Auto'],
    ['ja', '車、自動車', '自動車'],
    ['ar', 'سيارة، عربة', 'عربة'],
    ['en', '🚗', '🚗'],
  ])('finds a shared sense in %s between "%s" and "%s"', (language, first, second) => {
    expect(compareMeanings(language, first, second)).toBe(true);
  });

  it.each([
    ['car', 'carpet'],
    ['bank (money, finance)', 'stock (money, finance)'],
    ['🚗', '🐈'],
  ])('finds none between "%s" and "%s"', (first, second) => {
    expect(compareMeanings('en', first, second)).toBe(false);
  });
});

describe('soundsAlike', () => {
  it.each([
    ['bello', 'vello'],
    ['hola', 'ola'],
    ['pollo', 'poyo'],
    ['cocer', 'coser'],
    ['gira', 'jira'],
    ['hierba', 'yerba'],
    ['kilo', 'quilo'],
    ['té', 'te'],
  ])('is true for %s and %s', (first, second) => {
    expect(soundsAlike(first, second)).toBe(true);
  });

  it.each([
    ['pero', 'perro'],
    ['ocho', 'oso'],
    ['chapa', 'capa'],
    ['gota', 'jota'],
    ['casa', 'cama'],
  ])('is false for %s and %s', (first, second) => {
    expect(soundsAlike(first, second)).toBe(false);
  });
});
