import { judgeTypedAnswer } from '../logic/judgeTypedAnswer';
import { diffLetters } from '../logic/letterDiff';
import { buildWord } from './sessionFixtures';

const limon = buildWord('limón', 'lemon', { article: 'el' });
const casa = buildWord('casa', 'house');
const coche = buildWord('coche', 'car, automobile', { article: 'el' });
const carro = buildWord('carro', 'car', { article: 'el' });

function judgeAnswer(typedAnswer, word, { kind = 'typing', hasUsedRetry = false } = {}) {
  const savedWords = [limon, casa, coche, carro];
  return judgeTypedAnswer({ exercise: { kind, word }, typedAnswer, hasUsedRetry, savedWords });
}

describe('judgeTypedAnswer', () => {
  it.each([
    [' El Limón ', 'correct'],
    ['limon', 'missingAccent'],
    ['limín', 'almost'],
    ['la limón', 'incorrect'],
    ['casa', 'incorrect'],
    ['', 'incorrect'],
  ])('judges "%s" for el limón as %s', (typedAnswer, expectedKind) => {
    expect(judgeAnswer(typedAnswer, limon).kind).toBe(expectedKind);
  });

  it('rejects a typo in the retry', () => {
    expect(judgeAnswer('limín', limon, { hasUsedRetry: true }).kind).toBe('incorrect');
  });

  it('names another saved word with the prompted meaning, even in the retry', () => {
    expect(judgeAnswer('el carro', coche, { hasUsedRetry: true })).toEqual({
      kind: 'synonym',
      synonym: carro,
    });
  });

  it('passes a homophone in dictation', () => {
    expect(judgeAnswer('la caza', casa, { kind: 'dictation' }).kind).toBe('homophone');
  });

  it('does not pass a homophone when the meaning is the prompt', () => {
    expect(judgeAnswer('la caza', casa).kind).toBe('almost');
  });

  it('rejects a synonym in dictation', () => {
    expect(judgeAnswer('carro', coche, { kind: 'dictation' }).kind).toBe('incorrect');
  });
});

describe('diffLetters', () => {
  const formatSegments = (segments) =>
    segments.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join('');

  it.each([
    ['limon', 'lim[o]n', 'el lim[ó]n'],
    ['Un lemón.', 'un l[e]món', 'el l[i]món'],
    ['la limón', '[la] limón', '[el] limón'],
    ['limóncito', 'limón[cito]', 'el limón'],
  ])('marks "%s" as %s against %s', (typedAnswer, typedMarkup, expectedMarkup) => {
    const { typedSegments, expectedSegments } = diffLetters(typedAnswer, limon);

    expect(formatSegments(typedSegments)).toBe(typedMarkup);
    expect(formatSegments(expectedSegments)).toBe(expectedMarkup);
  });
});
