import { z } from 'zod/v3';

import { type RandomSource, shuffleItems } from '@/modules/practice/logic/random';

export const MAX_TRY_COUNT = 3;

export const findItGameSchema = z.object({
  /** One round an object. The rounds before `roundIndex` are over. */
  rounds: z.array(z.object({ lemma: z.string(), missCount: z.number(), isFound: z.boolean() })),
  roundIndex: z.number(),
});

export type FindItGame = z.infer<typeof findItGameSchema>;
export type FindItRound = FindItGame['rounds'][number];

export function createGame(lemmas: readonly string[], random: RandomSource): FindItGame {
  const rounds = shuffleItems(lemmas, random).map((lemma) => ({
    lemma,
    missCount: 0,
    isFound: false,
  }));
  return { rounds, roundIndex: 0 };
}

/** False if the operator has changed the photo's objects since `game` was created. */
export function matchesLemmas(game: FindItGame, lemmas: readonly string[]): boolean {
  return (
    game.rounds.length === lemmas.length && game.rounds.every(({ lemma }) => lemmas.includes(lemma))
  );
}

/** A round is settled when its object is found, or is revealed after the last miss. */
export function isRoundSettled({ isFound, missCount }: FindItRound): boolean {
  return isFound || missCount >= MAX_TRY_COUNT;
}

export function recordTry(game: FindItGame, isHit: boolean): FindItGame {
  const rounds = game.rounds.map((round, index) => {
    if (index !== game.roundIndex || isRoundSettled(round)) return round;
    return isHit ? { ...round, isFound: true } : { ...round, missCount: round.missCount + 1 };
  });
  return { ...game, rounds };
}

export function startNextRound(game: FindItGame): FindItGame {
  return { ...game, roundIndex: game.roundIndex + 1 };
}

export function countFound(game: FindItGame): number {
  return game.rounds.filter(({ isFound }) => isFound).length;
}
