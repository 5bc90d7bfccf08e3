import { View } from 'react-native';
import { createStyles, radii } from '../libs/theme';
import { getInitial } from '../libs/utils/text';
import { Text } from './Text';

type AvatarProps = { name: string; size?: number; shape?: 'circle' | 'square' };

/** The initial of a person (circle) or a store (square). */
export function Avatar({ name, size = 32, shape = 'circle' }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[shape], { width: size, height: size }]}>
      <Text
        weight="bold"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSurface },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.control },
}));
