import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { type ColorName, useTheme } from '../libs/theme';

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
