import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../libs/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.4;
const PRESSED_OPACITY_CHANGE = 0.25;
const PRESSED_SCALE_CHANGE = 0.03;

export type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Use `fade` for full-width rows, whose edges would visibly move when scaled. */
  feedback?: 'scale' | 'fade';
  /** Blocks presses like `disabled`, but reports a busy state and is not dimmed. */
  pending?: boolean;
};

export function Touchable({
  feedback = 'scale',
  disabled,
  pending = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && !pending ? DISABLED_OPACITY : 1;
  const scaleChange = feedback === 'scale' ? PRESSED_SCALE_CHANGE : 0;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - PRESSED_OPACITY_CHANGE * pressProgress.get()),
    transform: [{ scale: 1 - scaleChange * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      aria-busy={pending}
      disabled={disabled || pending}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.exit }))}
      style={[style, feedbackStyle]}
    />
  );
}
