import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const TOGGLED_SCALE = 2.5;
const SWIPE_DISTANCE = 70;
const DISMISS_DISTANCE = 120;

export interface SwipeHandlers {
  /** Absent at the start of the album. */
  onPrevious?: () => void;
  /** Absent at the end of the album. */
  onNext?: () => void;
  onClose: () => void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  photoStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo; otherwise it pages sideways and closes downwards. */
export function usePhotoGestures({ onPrevious, onNext, onClose }: SwipeHandlers): PhotoGestures {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale`, with the photo's edges no further in than the screen's. */
  function animateToScale(targetScale: number): void {
    'worklet';
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  function toggleZoom(): void {
    animateToScale(isZoomed ? 1 : TOGGLED_SCALE);
  }

  function handleSwipe(translationX: number, translationY: number): void {
    if (translationY > Math.max(DISMISS_DISTANCE, Math.abs(translationX))) onClose();
    else if (translationX > SWIPE_DISTANCE) onPrevious?.();
    else if (translationX < -SWIPE_DISTANCE) onNext?.();
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() - (focalX - width / 2 - offsetX.get()) * growth);
      offsetY.set(offsetY.get() - (focalY - height / 2 - offsetY.get()) * growth);
      scale.set(nextScale);
    })
    .onEnd(() => animateToScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted && scale.get() === 1) scheduleOnRN(handleSwipe, translationX, translationY);
      animateToScale(scale.get());
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(20).runOnJS(true).onStart(toggleZoom);

  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), photoStyle, isZoomed, toggleZoom };
}
