import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import { COMMON_WORD_LANGUAGE } from './commonWords';
import { type DistractorSource, pickDistractors } from './distractors';
import type { Direction, Exercise, PracticeMode, WordOption } from './exercise';
import { shuffleItems } from './random';

const DISTRACTOR_COUNT = 3;
const BOARD_PAIR_COUNT = 5;

/** Returns the exercises that ask each of `words` once. */
export function buildExercises(
  mode: PracticeMode,
  words: readonly SavedWord[],
  source: DistractorSource,
): Exercise[] {
  switch (mode) {
    case 'flashcards':
      return words.map((word) => ({ kind: 'flashcard', word }));
    case 'typing':
      return words.map((word) => ({ kind: 'typing', word }));
    case 'choice':
      return words.map((word, index) =>
        buildChoice(word, index % 2 === 0 ? 'toSpanish' : 'toMeaning', source),
      );
    case 'listening':
      return words.map((word) =>
        word.box <= 3 ? buildListening(word, source) : { kind: 'dictation', word },
      );
    case 'mixed':
      return words.map((word) => buildExerciseForBox(word, source));
    case 'matching':
      return groupIntoBoards(words).map((boardWords) => buildBoard(boardWords, source));
  }
}

function buildExerciseForBox(word: SavedWord, source: DistractorSource): Exercise {
  if (word.box === 1) return buildChoice(word, 'toMeaning', source);
  if (word.box === 2) return buildChoice(word, 'toSpanish', source);
  if (word.box === 3) return buildListening(word, source);
  return { kind: 'typing', word };
}

function buildChoice(word: SavedWord, direction: Direction, source: DistractorSource): Exercise {
  const options = buildOptions(word, false, source);
  const hasOneLanguage = options.every(
    (option) => option.translationLanguage === word.translationLanguage,
  );
  // Meanings in two languages would reveal the answer, so such options are shown in Spanish.
  return { kind: 'choice', word, direction: hasOneLanguage ? direction : 'toSpanish', options };
}

function buildListening(word: SavedWord, source: DistractorSource): Exercise {
  return { kind: 'listening', word, options: buildOptions(word, true, source) };
}

function buildOptions(
  answer: SavedWord,
  isSpoken: boolean,
  source: DistractorSource,
): WordOption[] {
  const distractors = pickDistractors(
    {
      answer,
      shownWords: [answer],
      count: DISTRACTOR_COUNT,
      language: answer.translationLanguage,
      isSpoken,
    },
    source,
  );
  // Senses cannot be compared across languages, so only common words may make up a shortfall.
  const fallbackDistractors = pickDistractors(
    {
      answer,
      shownWords: [answer, ...distractors],
      count: DISTRACTOR_COUNT - distractors.length,
      language: COMMON_WORD_LANGUAGE,
      isSpoken,
    },
    { ...source, savedWords: [] },
  );
  return shuffleItems([answer, ...distractors, ...fallbackDistractors], source.random);
}

type BoardWords = [SavedWord, ...SavedWord[]];

/** Splits `words` into groups of at most `BOARD_PAIR_COUNT` that have one meaning language. */
function groupIntoBoards(words: readonly SavedWord[]): BoardWords[] {
  const boards: BoardWords[] = [];
  for (const word of words) {
    const openBoard = boards.find(
      (board) =>
        board.length < BOARD_PAIR_COUNT &&
        board[0].translationLanguage === word.translationLanguage,
    );
    if (openBoard) openBoard.push(word);
    else boards.push([word]);
  }
  return boards;
}

function buildBoard(words: BoardWords, source: DistractorSource): Exercise {
  const [firstWord] = words;
  const fillers = pickDistractors(
    {
      answer: firstWord,
      shownWords: words,
      count: BOARD_PAIR_COUNT - words.length,
      language: firstWord.translationLanguage,
      isSpoken: false,
    },
    source,
  );
  const tiles = [...words, ...fillers];
  // A board with one pair cannot be answered incorrectly.
  if (tiles.length === 1) return buildChoice(firstWord, 'toSpanish', source);
  return {
    kind: 'matching',
    words,
    spanishTiles: shuffleItems(tiles, source.random),
    meaningTiles: shuffleItems(tiles, source.random),
  };
}
