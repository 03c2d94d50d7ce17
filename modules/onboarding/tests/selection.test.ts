import { findNativeLanguage } from '../logic/selection';

it.each([
  [['fr', 'en'], 'fr'],
  [['es', 'de'], 'de'],
  [['nb'], 'no'],
  [['fi', null], 'en'],
])('preselects for the phone languages %j the language %s', (languageCodes, expectedLanguage) => {
  expect(findNativeLanguage(languageCodes)).toBe(expectedLanguage);
});
