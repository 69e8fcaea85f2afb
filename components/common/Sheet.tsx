import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/hooks/common/useOverlay';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing, TRANSITION_MS } from '@/lib/theme';

import { SectionTitle } from './SectionTitle';

const DISMISS_DISTANCE = 70;

interface SheetProps {
  title?: string;
  children: ReactNode;
}

/** A bottom sheet, to be passed to `openOverlay`. Only its handle drags, so its content can scroll. */
export function Sheet({ title, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeOverlay } = useOverlay();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) closeOverlay();
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View entering={SlideInDown.duration(TRANSITION_MS)} style={styles.position}>
      <Animated.View role="dialog" aria-label={title} style={[styles.sheet, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
            {title !== undefined && <SectionTitle>{title}</SectionTitle>}
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { flexShrink: 1, marginTop: 'auto' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  dragArea: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  handle: { width: 40, height: 4, alignSelf: 'center', borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
