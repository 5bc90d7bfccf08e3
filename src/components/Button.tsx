import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, radii, sizes, spacing, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonColors = { content: ColorName; fill?: ColorName; outline?: ColorName };

const VARIANT_COLORS = {
  primary: { content: 'background', fill: 'text' },
  secondary: { content: 'text', fill: 'surface' },
  outline: { content: 'text', outline: 'text' },
  danger: { content: 'background', fill: 'danger' },
  link: { content: 'accentText' },
  text: { content: 'textSecondary' },
  dangerText: { content: 'danger' },
} satisfies Record<string, ButtonColors>;

export type ButtonProps = Omit<TouchableProps, 'children' | 'feedback'> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  pending,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill, outline }: ButtonColors = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      pending={pending}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlinedButton, { borderColor: colors[outline] }],
        !fill && !outline && styles.textButton,
        style,
      ]}
    >
      {/* The label stays in the layout while pending, so that the button keeps its width. */}
      <View style={[styles.content, pending && styles.hiddenContent]}>
        {icon && <Icon name={icon} size={isSmall ? 17 : 20} color={content} />}
        <Text
          variant="control"
          color={content}
          align="center"
          style={[styles.label, isSmall && styles.smallLabel]}
        >
          {label}
        </Text>
      </View>
      {pending && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  smallButton: { minHeight: sizes.touchTarget },
  outlinedButton: { borderWidth: 1 },
  textButton: { paddingHorizontal: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14, lineHeight: 18 },
});
