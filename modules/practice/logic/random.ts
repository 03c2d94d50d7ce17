/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Yields `items` in uniformly random order. Only the items that are consumed cost a draw. */
export function* drawRandomly<Item>(items: readonly Item[], random: RandomSource): Generator<Item> {
  const remainingItems = [...items];
  while (remainingItems.length > 0) {
    yield* remainingItems.splice(Math.floor(random() * remainingItems.length), 1);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return [...drawRandomly(items, random)];
}
