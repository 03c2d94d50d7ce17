import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Point, Size } from '@/components/photo/photoLayout';
import { createThemedStyles } from '@/components/themedStyles';
import { useLayoutSize } from '@/components/useLayoutSize';
import { radii } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { dropTile, layOutBoard, toggleTile } from '../../logic/tileLayout';
import { DraggableTile } from './DraggableTile';
import { TileFace } from './TileFace';

interface TileBoardProps {
  tiles: readonly string[];
  /** The indexes of the tiles on the answer lines. */
  order: readonly number[];
  /** Set once the answer is checked, which locks the tiles and hides the bank. */
  outcome: 'correct' | 'incorrect' | null;
  onChangeOrder: (order: number[]) => void;
  onTapLockedTile: (word: string) => void;
}

/** Answer lines above a bank of tiles. Key it by `tiles`, whose sizes it measures. */
export function TileBoard({
  tiles,
  order,
  outcome,
  onChangeOrder,
  onTapLockedTile,
}: TileBoardProps): ReactElement {
  const styles = useStyles();
  const [boardSize, measureBoard] = useLayoutSize();
  const [sizesByIndex, setSizesByIndex] = useState<Record<number, Size>>({});
  const sizes = tiles.flatMap((_, tileIndex) => sizesByIndex[tileIndex] ?? []);
  const width = boardSize?.width ?? 0;
  const layout =
    width > 0 && sizes.length === tiles.length ? layOutBoard(sizes, order, width) : null;

  function measureTile(tileIndex: number, { nativeEvent }: LayoutChangeEvent): void {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    setSizesByIndex((previousSizes) => ({ ...previousSizes, [tileIndex]: size }));
  }

  function changeOrder(nextOrder: number[]): void {
    if (nextOrder.join() === order.join()) return;
    playSelectionHaptic();
    onChangeOrder(nextOrder);
  }

  function renderTile(position: Point, tileIndex: number): ReactElement {
    const word = tiles[tileIndex] ?? '';
    const wordNumber = order.indexOf(tileIndex) + 1;
    return (
      <DraggableTile
        key={tileIndex}
        word={word}
        label={wordNumber > 0 ? `${word}, ${wordNumber}` : word}
        state={outcome ?? 'idle'}
        position={position}
        isDraggable={!outcome}
        onTap={() => (outcome ? onTapLockedTile(word) : changeOrder(toggleTile(order, tileIndex)))}
        onDrag={(corner) => changeOrder(dropTile(sizes, order, width, tileIndex, corner))}
      />
    );
  }

  const height = outcome ? layout?.lineOffsets.at(-1) : layout?.height;
  return (
    <View testID="tile-board" onLayout={measureBoard} style={[styles.board, { height }]}>
      {tiles.map((word, tileIndex) => (
        <TileFace
          key={tileIndex}
          aria-hidden
          word={word}
          state="idle"
          onLayout={(event) => measureTile(tileIndex, event)}
          style={styles.measuredTile}
        />
      ))}
      {layout?.lineOffsets.map((top) => (
        <View key={top} style={[styles.line, { top }]} />
      ))}
      {!outcome &&
        layout?.bankSlots.map(({ x, y, ...size }, tileIndex) => (
          <View key={tileIndex} style={[styles.slot, size, { left: x, top: y }]} />
        ))}
      {layout?.positions.map(renderTile)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `useLayoutSize` ignores a view with no height.
  board: { minHeight: 1 },
  measuredTile: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    backgroundColor: colors.border,
  },
  slot: { position: 'absolute', borderRadius: radii.tile, backgroundColor: colors.border },
}));
