import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, durations, radii, shadows } from '../libs/theme';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled' | 'showDivider' | 'style'
> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, so its title is both the label and part of the touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.exit }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
}));
