import * as fc from 'fast-check';

import { PRACTICE_MODES } from '../logic/exercise';
import { filterScopeWords, selectSessionWords } from '../logic/selectWords';
import {
  advanceSession,
  getCurrentExercise,
  overruleAnswer,
  recordAnswer,
  skipAudioExercises,
  startSession,
  undoAnswer,
} from '../logic/session';
import { computeProgress } from '../logic/sessionProgress';
import { computeScore, listChangedResults, listWordResults } from '../logic/sessionResults';
import {
  answerExercise,
  buildSource,
  buildWord,
  buildWords,
  NOW,
  playExercises,
  playToEnd,
} from './sessionFixtures';

function createSession(mode, words) {
  return startSession(mode, words, buildSource(words));
}

describe('word selection', () => {
  it('leaves words that are not due out of a due-only scope', () => {
    const dueWord = buildWord('due', 'a', { dueAt: '2026-06-01T08:00:00Z' });
    const words = [dueWord, buildWord('later', 'b', { dueAt: '2026-06-20T00:00:00Z' })];
    const scope = { filter: 'all', query: '', isDueOnly: true };

    expect(filterScopeWords(words, scope, NOW)).toEqual([dueWord]);
  });

  it('orders the most overdue word first, then the soonest due', () => {
    const words = [
      buildWord('later', 'a', { dueAt: '2026-06-20T00:00:00Z' }),
      buildWord('overdue', 'b', { dueAt: '2026-06-01T09:00:00+02:00' }),
      buildWord('soon', 'c', { dueAt: '2026-06-12T00:00:00Z' }),
      buildWord('due', 'd', { dueAt: '2026-06-01T08:00:00Z' }),
    ];

    const lemmas = selectSessionWords(words).map((word) => word.lemma);

    expect(lemmas).toEqual(['overdue', 'due', 'soon', 'later']);
  });

  it('reaches each of 80 words in eight sessions', () => {
    let words = buildWords(80);
    const practisedIds = new Set();

    for (let sessionCount = 0; sessionCount < 8; sessionCount += 1) {
      const results = listWordResults(playToEnd(createSession('flashcards', words), () => true));
      results.forEach(({ word }) => practisedIds.add(word.id));
      words = words.map((word) => ({
        ...word,
        ...results.find((result) => result.word.id === word.id)?.schedule,
      }));
    }

    expect(practisedIds.size).toBe(80);
  });

  it("limits the scope to one lesson's word ids", () => {
    const words = buildWords(4);
    const scope = { filter: 'all', query: '', wordIds: [words[2].id, 'deleted-word'] };

    expect(filterScopeWords(words, scope, NOW)).toEqual([words[2]]);
  });
});

describe.each(PRACTICE_MODES)('%s', (mode) => {
  it.each([1, 2, 3, 9, 10, 11])('plays to the end with %i saved words', (wordCount) => {
    const session = playToEnd(createSession(mode, buildWords(wordCount)), (index) => index % 2 > 0);

    expect(computeScore(session).total).toBe(Math.min(wordCount, 10));
    expect(computeProgress(session).fraction).toBe(1);
  });
});

describe('scoring', () => {
  const words = buildWords(3, { box: 3 });

  it('changes the schedule as soon as a word is answered', () => {
    const session = createSession('typing', words);

    expect(listChangedResults(session, answerExercise(session, false))).toMatchObject([
      { word: words[0], schedule: { box: 1, lapseCount: 1 } },
    ]);
  });

  it('asks a missed word again at the end', () => {
    const session = playExercises(createSession('typing', words), [false, true, true]);

    expect(getCurrentExercise(session).word).toBe(words[0]);
  });

  it('changes neither box nor score when a missed word returns', () => {
    const beforeRetry = playExercises(createSession('typing', words), [false, true, true]);

    const afterRetry = playExercises(beforeRetry, [true]);

    expect(listChangedResults(beforeRetry, afterRetry)).toEqual([]);
    expect(computeScore(afterRetry)).toEqual({ correct: 2, total: 3 });
  });

  it('counts a mismatch against a word once', () => {
    const missed = answerExercise(createSession('matching', words), false);

    const matched = answerExercise(answerExercise(missed, false), true);

    expect(listWordResults(matched)[0].schedule).toMatchObject({ box: 1, lapseCount: 1 });
  });

  it('never scores a filler word', () => {
    const session = createSession('matching', words);
    const filler = getCurrentExercise(session).spanishTiles.find((tile) => !words.includes(tile));

    const answered = recordAnswer(session, { wordId: filler.id, isCorrect: true, answeredAt: NOW });

    expect(computeScore(answered).total).toBe(0);
  });

  it('does not advance past an unanswered exercise', () => {
    const session = createSession('choice', words);

    expect(advanceSession(session, buildSource(words)).exerciseIndex).toBe(0);
  });

  it('never lowers the progress fraction', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 10, maxLength: 10 }), (outcomes) => {
        const session = createSession('choice', buildWords(10));
        const fractions = outcomes.map(
          (_, index) => computeProgress(playExercises(session, outcomes.slice(0, index))).fraction,
        );
        expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
      }),
    );
  });
});

describe('undo and overrule', () => {
  const words = buildWords(2, { box: 4, lapseCount: 2 });

  it('restores the schedule from before an undone answer', () => {
    const answered = playExercises(createSession('flashcards', words), [false]);

    expect(listChangedResults(answered, undoAnswer(answered))).toMatchObject([
      { schedule: { box: 4, dueAt: words[0].dueAt, lapseCount: 2 } },
    ]);
  });

  it('drops the retry of a miss that was undone and answered correctly', () => {
    const undone = undoAnswer(playExercises(createSession('flashcards', words), [true, false]));

    expect(getCurrentExercise(playExercises(undone, [true]))).toBeNull();
  });

  it('keeps the first answer when a retry is undone', () => {
    const finished = playExercises(createSession('flashcards', words), [false, true, true]);

    expect(listChangedResults(finished, undoAnswer(finished))).toEqual([]);
  });

  it('recomputes an overruled answer from the schedule before it', () => {
    const missed = answerExercise(createSession('typing', words), false);

    expect(listChangedResults(missed, overruleAnswer(missed))).toMatchObject([
      { outcome: 'correct', schedule: { box: 5, lapseCount: 2 } },
    ]);
  });

  it('keeps the first answer when a retry is overruled', () => {
    const retry = playExercises(createSession('typing', words), [false, true]);

    expect(computeScore(overruleAnswer(answerExercise(retry, false))).correct).toBe(1);
  });
});

describe('skipping audio', () => {
  it('ends a listening session without changing the skipped words', () => {
    const words = buildWords(5);
    const started = playExercises(createSession('listening', words), [true, false]);

    const skipped = skipAudioExercises(started, buildSource(words));

    expect(getCurrentExercise(skipped)).toBeNull();
    expect(listChangedResults(started, skipped)).toEqual([]);
    expect(computeScore(skipped)).toEqual({ correct: 1, total: 2 });
  });

  it('keeps the other exercises of a smart review', () => {
    const words = buildWords(10);
    const started = playExercises(createSession('mixed', words), [true, true]);

    const finished = playToEnd(skipAudioExercises(started, buildSource(words)), () => true);

    expect(computeScore(finished)).toEqual({ correct: 8, total: 8 });
  });

  it('still retries earlier misses when the last exercise is skipped', () => {
    const words = buildWords(3);
    const started = playExercises(createSession('mixed', words), [false, true]);

    const skipped = skipAudioExercises(started, buildSource(words));

    expect(getCurrentExercise(skipped).word).toBe(words[0]);
  });
});
