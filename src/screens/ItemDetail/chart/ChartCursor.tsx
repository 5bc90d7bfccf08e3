import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { createStyles, durations, radii, shadows, spacing } from '../../../libs/theme';
import { joinMetadata } from '../../../libs/utils/text';
import { type ChartGeometry, type Cursor, getCenteredLeft } from './chartGeometry';
import type { MomentFormatter } from './useMomentFormatter';

// A drag that starts horizontally moves the cursor; one that starts vertically scrolls the screen.
const ACTIVATION_DISTANCE_X = 6;
const FAILURE_DISTANCE_Y = 10;
const LONG_PRESS_MS = 180;
const DOT_SIZE = 14;

type ChartCursorProps = {
  geometry: ChartGeometry;
  width: number;
  currency: string | null;
  formatMoment: MomentFormatter;
};

/** Owns the drag state, so that a drag re-renders the readout but never the chart. */
export function ChartCursor({ geometry, ...markerProps }: ChartCursorProps) {
  const [pointerX, setPointerX] = useState<number | null>(null);
  const cursorX = useSharedValue(0);
  const { left, right } = geometry.plot;

  const gesture = useMemo(() => {
    const moveCursor = ({ x }: { x: number }) => {
      'worklet';
      cursorX.set(clamp(x, left, right));
      scheduleOnRN(setPointerX, x);
    };
    const hideCursor = () => {
      'worklet';
      scheduleOnRN(setPointerX, null);
    };
    const createPan = () =>
      Gesture.Pan().onStart(moveCursor).onUpdate(moveCursor).onEnd(hideCursor);
    return Gesture.Race(
      createPan()
        .activeOffsetX([-ACTIVATION_DISTANCE_X, ACTIVATION_DISTANCE_X])
        .failOffsetY([-FAILURE_DISTANCE_Y, FAILURE_DISTANCE_Y]),
      createPan().activateAfterLongPress(LONG_PRESS_MS),
    );
  }, [cursorX, left, right]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {pointerX !== null && (
          <CursorMarker cursor={geometry.getCursor(pointerX)} cursorX={cursorX} {...markerProps} />
        )}
      </View>
    </GestureDetector>
  );
}

type CursorMarkerProps = Omit<ChartCursorProps, 'geometry'> & {
  cursor: Cursor;
  cursorX: SharedValue<number>;
};

function CursorMarker({ cursor, cursorX, width, currency, formatMoment }: CursorMarkerProps) {
  const { t } = useTranslation('item');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const [readoutWidth, setReadoutWidth] = useState(0);
  const { y, time, step } = cursor;

  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(y, { duration: durations.press }) }],
  }));
  const readoutStyle = useAnimatedStyle(() => ({
    opacity: readoutWidth === 0 ? 0 : 1,
    transform: [{ translateX: getCenteredLeft(cursorX.get(), readoutWidth, width) }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, lineStyle]}>
        <Animated.View style={[styles.dot, dotStyle]} />
      </Animated.View>
      <Animated.View
        testID="chart-readout"
        onLayout={event => setReadoutWidth(event.nativeEvent.layout.width)}
        style={[styles.readout, readoutStyle]}
      >
        <Text variant="control" weight="bold" color="background">
          {formatPrice(step.price, currency)}
        </Text>
        <Text variant="caption" color="background">
          {joinMetadata([formatMoment(time), step.isSoldOut && t('soldOut')])}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.text },
  dot: {
    marginTop: -DOT_SIZE / 2,
    alignSelf: 'center',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  // Above the plot, where the finger does not cover it.
  readout: {
    position: 'absolute',
    bottom: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
}));
