import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/ui';

import type { DraftPhoto } from '../drafts/draft';
import { movePhoto } from './arranging';
import { PhotoTile } from './PhotoTile';

const WIDE_FROM = 520;

interface CellProps {
  columns: number;
  /** How far the cell was dragged. Without it the cell has no grip. */
  onDrop?: (x: number, y: number) => void;
  children: ReactNode;
}

/** Dragged by its grip alone, so that a finger anywhere else still scrolls the page. */
function Cell({ columns, onDrop, children }: CellProps): ReactElement {
  const shift = useSharedValue({ x: 0, y: 0 });
  const lifted = useAnimatedStyle(() => {
    const { x, y } = shift.get();
    return { zIndex: x || y ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ translationX: x, translationY: y }) => shift.set({ x, y }))
    .onEnd(
      ({ translationX, translationY }, isDone) => isDone && onDrop?.(translationX, translationY),
    )
    .onFinalize(() => shift.set({ x: 0, y: 0 }));
  return (
    <Animated.View style={[{ width: `${100 / columns - 0.01}%`, padding: 4 }, lifted]}>
      {children}
      {onDrop && (
        <GestureDetector gesture={drag}>
          <View
            aria-hidden
            collapsable={false}
            testID="photo-grip"
            className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
          >
            <View className="h-7 w-7 items-center justify-center rounded-full bg-veil">
              <Icon name="move" size={16} colour="on-fill" />
            </View>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

interface Props {
  draftId: string;
  photos: DraftPhoto[];
  addresses: (string | undefined)[];
  onOpen: (id: string) => void;
}

export function PhotoGrid({ draftId, photos, addresses, onOpen }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const columns = width < WIDE_FROM ? 3 : 4;
  const cellsIn = (distance: number): number => Math.round(distance / (width / columns));
  const placeAfter = (index: number, x: number, y: number): number => {
    const column = Math.min(Math.max((index % columns) + cellsIn(x), 0), columns - 1);
    return (Math.floor(index / columns) + cellsIn(y)) * columns + column;
  };
  return (
    <View
      className="-m-1 flex-row flex-wrap"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {photos.map((photo, index) => (
        <Cell
          key={photo.id}
          columns={columns}
          onDrop={
            photos.length > 1
              ? (x, y) => movePhoto(draftId, photo.id, placeAfter(index, x, y))
              : undefined
          }
        >
          <PhotoTile
            photo={photo}
            index={index}
            address={addresses[index]}
            looksRepeated={photos
              .slice(0, index)
              .some(({ blurhash }) => blurhash && blurhash === photo.blurhash)}
            onPress={() => onOpen(photo.id)}
          />
        </Cell>
      ))}
    </View>
  );
}
