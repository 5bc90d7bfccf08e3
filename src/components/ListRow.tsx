import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type ColorName, createStyles, sizes, spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'pending' | 'role' | 'aria-checked' | 'aria-label'
> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** A photo or avatar before the title. */
  leading?: ReactNode;
  /** Short secondary text after the title, such as a count. */
  value?: string;
  /** A non-interactive indicator at the end of the pressable area. */
  accessory?: ReactNode;
  /** Controls beside the pressable area, which screen readers reach separately. */
  trailing?: ReactNode;
  showChevron?: boolean;
  showDivider?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  icon,
  color = 'text',
  leading,
  value,
  accessory,
  trailing,
  showChevron = false,
  showDivider = true,
  style,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View style={styles.titles}>
        <Text
          variant={subtitle ? 'body' : 'callout'}
          weight={subtitle ? 'medium' : 'regular'}
          color={color}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="metadata" color="textSecondary">
          {value}
        </Text>
      ) : null}
      {accessory}
      {showChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, showDivider && styles.dividedRow, style]}>
      {touchableProps.onPress ? (
        <Touchable feedback="fade" {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
}));
