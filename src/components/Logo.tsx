import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../libs/theme';

const HEART_PATH =
  'M32 51C19 42.5 12 35.5 12 26.5 12 20 16.8 15.5 22.5 15.5c4 0 7.5 2.2 9.5 5.7 2-3.5 5.5-5.7 9.5-5.7C47.2 15.5 52 20 52 26.5 52 35.5 45 42.5 32 51Z';
const ARROW_PATH = 'M32 27v13m-6-6 6 6 6-6';

export function Logo({ size = 28 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={17} fill={colors.brand} />
      <Path d={HEART_PATH} fill={colors.white} />
      <Path
        d={ARROW_PATH}
        fill="none"
        stroke={colors.brand}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
