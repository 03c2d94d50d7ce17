import {
  countFound,
  createGame,
  isRoundSettled,
  matchesLemmas,
  recordTry,
  startNextRound,
} from '../logic/findIt';

const GAME = createGame(['taza', 'mesa'], () => 0);

function playTries(...hits: boolean[]) {
  return hits.reduce(recordTry, GAME);
}

it('counts an object that is found on the third try', () => {
  expect(countFound(playTries(false, false, true))).toBe(1);
});

it('reveals the object after three misses', () => {
  expect(isRoundSettled(playTries(false, false, false).rounds[0])).toBe(true);
});

it('does not count a tap on a revealed object', () => {
  expect(countFound(playTries(false, false, false, true))).toBe(0);
});

it('gives the next round its own tries', () => {
  const game = recordTry(startNextRound(playTries(false, false, false)), true);

  expect(game.rounds[1]).toMatchObject({ missCount: 0, isFound: true });
});

it('no longer matches after the operator relabels an object', () => {
  expect(matchesLemmas(GAME, ['taza', 'silla'])).toBe(false);
});
