import * as fc from 'fast-check';

import { buildExercises } from '../logic/buildExercises';
import { COMMON_WORDS, translateCommonWords } from '../logic/commonWords';
import { buildSource, buildWord, buildWords } from './sessionFixtures';

const VERB = { partOfSpeech: 'verb', article: null, gender: null };
const SEEDS = Array.from({ length: 50 }, (_, seed) => seed);

/** Returns every lemma that is offered beside the first of `words`, over many seeds. */
function collectDistractorLemmas(mode, words) {
  const options = SEEDS.flatMap(
    (seed) => buildExercises(mode, [words[0]], buildSource(words, seed))[0].options,
  );
  return new Set(options.filter((option) => option !== words[0]).map((option) => option.lemma));
}

describe('exercise kinds', () => {
  const words = buildWords(5);
  const listKinds = (mode) =>
    buildExercises(mode, words, buildSource(words)).map((exercise) => exercise.kind);

  it('picks the smart review exercise by box', () => {
    expect(listKinds('mixed')).toEqual(['choice', 'choice', 'listening', 'typing', 'typing']);
  });

  it('has the learner choose in boxes 1-3 and type in boxes 4-5 when listening', () => {
    expect(listKinds('listening').join()).toBe('listening,listening,listening,dictation,dictation');
  });

  it('asks multiple choice in both directions', () => {
    const exercises = buildExercises('choice', words.slice(0, 2), buildSource(words));

    expect(exercises.map((exercise) => exercise.direction)).toEqual(['toSpanish', 'toMeaning']);
  });
});

describe('distractors', () => {
  it.each([
    [buildWord('ser', 'to be', VERB), buildWord('estar', 'to be', VERB)],
    [buildWord('coche', 'car, automobile'), buildWord('carro', 'car')],
    [buildWord('capital', 'capital city'), buildWord('capital', 'funds', { id: 'el-capital' })],
  ])('never offers $lemma with its interchangeable word', (first, second) => {
    expect(collectDistractorLemmas('choice', [first, second])).not.toContain(second.lemma);
    expect(collectDistractorLemmas('choice', [second, first])).not.toContain(first.lemma);
  });

  it.each([
    ['casa', 'caza'],
    ['taza', 'tasa'],
  ])('never offers %s with %s in listening', (first, second) => {
    const words = [buildWord(first, 'first meaning'), buildWord(second, 'second meaning')];

    expect(collectDistractorLemmas('listening', words)).not.toContain(second);
    expect(collectDistractorLemmas('listening', words.reverse())).not.toContain(first);
  });

  it('prefers words from the same photo', () => {
    const photo = { id: 'desk', width: 4, height: 3 };
    const photoWords = ['mesa', 'silla', 'taza', 'pluma'].map((lemma) =>
      buildWord(lemma, `${lemma} meaning`, { photo }),
    );

    const lemmas = collectDistractorLemmas('choice', [...photoWords, ...buildWords(20)]);

    expect(lemmas).toEqual(new Set(['silla', 'taza', 'pluma']));
  });

  it('offers common verbs instead of saved nouns beside a verb', () => {
    const words = [buildWord('pensar', 'to think', VERB), ...buildWords(9)];

    const [{ options }] = buildExercises('choice', [words[0]], buildSource(words));

    expect(options.map((option) => option.partOfSpeech)).toEqual(Array(4).fill('verb'));
  });

  it('shows meanings in one language', () => {
    const frenchWords = buildWords(4, { translationLanguage: 'fr' });
    const source = buildSource([...frenchWords, buildWord('gato', 'cat')]);

    const [, { options, direction }] = buildExercises('choice', frenchWords, source);

    expect(direction).toBe('toMeaning');
    expect(new Set(options)).toEqual(new Set(frenchWords));
  });

  it('shows Spanish options when too few meanings share the language', () => {
    const words = [buildWord('gato', 'chat', { translationLanguage: 'fr' })];

    const [exercise] = buildExercises('mixed', words, buildSource(words));

    expect(exercise.direction).toBe('toSpanish');
    expect(exercise.options).toHaveLength(4);
  });

  it('translates a common word with the sense of its own part of speech', () => {
    const senses = [
      { lemma: 'dulce', partOfSpeech: 'noun', translation: 'bonbon' },
      { lemma: 'dulce', partOfSpeech: 'adjective', translation: 'sucré' },
    ];

    expect(translateCommonWords('fr', (lemma) => (lemma === 'dulce' ? senses : []))).toMatchObject([
      { lemma: 'dulce', translation: 'sucré', translationLanguage: 'fr' },
    ]);
  });
});

describe('question properties', () => {
  const senses = fc.subarray(['car', 'cup', 'moon', 'door', 'cat', 'tree'], { minLength: 1 });
  const lemmas = fc.constantFrom('coche', 'carro', 'taza', 'luna', 'gato', 'mesa', 'puerta');
  const vocabularies = fc
    .array(fc.tuple(lemmas, senses), { minLength: 1, maxLength: 10 })
    .map((entries) =>
      entries.map(([lemma, meanings], index) =>
        buildWord(lemma, meanings.join(', '), { id: `word-${index}` }),
      ),
    );

  it('gives every question four options, of which exactly one is right', () => {
    const modes = fc.constantFrom('choice', 'listening');
    fc.assert(
      fc.property(vocabularies, modes, fc.nat(), (words, mode, seed) => {
        for (const { word, options } of buildExercises(mode, words, buildSource(words, seed))) {
          const rightOptions = options.filter(
            ({ lemma, translation }) =>
              lemma === word.lemma ||
              translation.split(', ').some((sense) => word.translation.split(', ').includes(sense)),
          );
          expect(options).toHaveLength(4);
          expect(rightOptions).toEqual([word]);
        }
      }),
    );
  });

  it("distributes the answer's position uniformly", () => {
    const words = buildWords(10);
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const source = buildSource(words, seed);
        const counts = [0, 0, 0, 0];
        for (let round = 0; round < 100; round += 1) {
          for (const { word, options } of buildExercises('choice', words, source)) {
            counts[options.indexOf(word)] += 1;
          }
        }
        const chiSquared = counts.reduce((sum, count) => sum + (count - 250) ** 2 / 250, 0);
        // The critical value for three degrees of freedom at p = 0.0001.
        expect(chiSquared).toBeLessThan(21.1);
      }),
      { numRuns: 3 },
    );
  });
});

describe('matching boards', () => {
  it('splits ten words into two boards of five', () => {
    const words = buildWords(10);

    const boards = buildExercises('matching', words, buildSource(words));

    expect(boards.map((board) => board.words)).toEqual([words.slice(0, 5), words.slice(5)]);
  });

  it('shuffles the two columns independently', () => {
    const words = buildWords(5);

    const [board] = buildExercises('matching', words, buildSource(words));

    expect(board.meaningTiles).not.toEqual(board.spanishTiles);
  });

  it('fills a board for one word with four common words', () => {
    const words = buildWords(1);

    const [board] = buildExercises('matching', words, buildSource(words));

    expect(board.spanishTiles.filter((tile) => COMMON_WORDS.includes(tile))).toHaveLength(4);
  });

  it('asks a word by multiple choice when no other meaning shares its language', () => {
    const words = [...buildWords(2), buildWord('gato', 'chat', { translationLanguage: 'fr' })];

    const exercises = buildExercises('matching', words, buildSource(words));

    expect(exercises.map((exercise) => exercise.kind)).toEqual(['matching', 'choice']);
  });
});
