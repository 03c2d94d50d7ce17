import { appendText, expandStarter, MAX_LEARNER_TEXT_LENGTH } from '../logic/learnerText';

describe('appendText', () => {
  it.each([
    ['', 'hola'],
    ['Ana,', 'Ana, hola'],
    ['Ana,  ', 'Ana, hola'],
  ])('appends to "%s"', (text, expectedText) => {
    expect(appendText(text, 'hola')).toBe(expectedText);
  });

  it('truncates at the length limit without splitting an emoji', () => {
    const text = 'a'.repeat(MAX_LEARNER_TEXT_LENGTH - 2);

    expect(appendText(text, '😀')).toBe(`${text} `);
  });
});

it.each(['Voy a…', 'Voy a...', 'Voy a …', 'Voy a'])('expands the starter "%s"', (starter) => {
  expect(expandStarter(starter)).toBe('Voy a ');
});
