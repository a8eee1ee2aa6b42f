import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from '@/ui';

export const STEP_ZOOM = 2.5;
const MOST_ZOOM = 5;
/** How far a flick is taken to carry on, in seconds at its last speed. */
const FLICK_SECONDS = 0.15;

interface Props {
  photos: readonly string[];
  altOf: (index: number) => string;
  width: number;
  height: number;
  index: number;
  onIndex: (index: number) => void;
  zoom: number;
  onZoom: (zoom: number) => void;
}

/** A drag turns the page, or moves the photo once a pinch or a double tap has enlarged it. */
export function ZoomPager({
  photos,
  altOf,
  width,
  height,
  index,
  onIndex,
  zoom,
  onZoom,
}: Props): ReactElement {
  const page = useSharedValue(index);
  const scale = useSharedValue(zoom);
  // The point of the photo that is in the middle of the screen, measured from the photo's own middle.
  const focusX = useSharedValue(0);
  const focusY = useSharedValue(0);
  const lastIndex = photos.length - 1;

  useEffect(() => page.set(withTiming(index)), [index, page]);
  useEffect(() => scale.set(withTiming(zoom)), [zoom, scale]);

  const inside = (focus: number, length: number, at: number): number => {
    'worklet';
    const reach = (length / 2) * (1 - 1 / at);
    return clamp(focus, -reach, reach);
  };

  const drag = Gesture.Pan()
    .withTestId('drag')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const at = scale.get();
      if (at === 1 && numberOfPointers === 1)
        return page.set(clamp(page.get() - changeX / width, 0, lastIndex));
      focusX.set(inside(focusX.get() - changeX / at, width, at));
      focusY.set(inside(focusY.get() - changeY / at, height, at));
    })
    .onEnd(({ velocityX }) => {
      const flick = page.get() === index ? 0 : (velocityX * FLICK_SECONDS) / width;
      const reached = Math.round(page.get() - flick);
      const next = clamp(reached, Math.max(index - 1, 0), Math.min(index + 1, lastIndex));
      page.set(withTiming(next));
      if (next !== index) scheduleOnRN(onIndex, next);
    });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const before = scale.get();
      const after = clamp(before * scaleChange, 1, MOST_ZOOM);
      const shift = 1 / before - 1 / after;
      focusX.set(inside(focusX.get() + (focalX - width / 2) * shift, width, after));
      focusY.set(inside(focusY.get() + (focalY - height / 2) * shift, height, after));
      scale.set(after);
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      if (zoom > 1) return scheduleOnRN(onZoom, 1);
      focusX.set(x - width / 2);
      focusY.set(y - height / 2);
      scheduleOnRN(onZoom, STEP_ZOOM);
    });

  const turned = useAnimatedStyle(() => ({ transform: [{ translateX: -page.get() * width }] }));
  const enlarged = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: -inside(focusX.get(), width, scale.get()) },
      { translateY: -inside(focusY.get(), height, scale.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, turned]}>
          {photos.map(
            (url, position) =>
              Math.abs(position - index) <= 1 && (
                <View
                  key={position}
                  className="absolute overflow-hidden"
                  style={{ left: position * width, width, height }}
                >
                  <Animated.View style={[StyleSheet.absoluteFill, enlarged]}>
                    <Photo
                      url={url}
                      alt={position === index ? altOf(position) : ''}
                      size="full"
                      contentFit="contain"
                      className="flex-1 !bg-transparent"
                    />
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
