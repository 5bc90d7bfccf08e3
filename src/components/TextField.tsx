import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing, typography, useTheme } from '../libs/theme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Shows the label as the placeholder instead of above the input. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** An `IconButton` or `Icon` at the end of the input. */
  trailing?: ReactNode;
  /** Text after the value, such as a currency code. */
  unit?: string | null;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  trailing,
  unit,
  size = 'regular',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          styles[size],
          isFocused && styles.focusedFrame,
          !!error && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} size={19} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit ? (
          <Text variant="callout" color="textSecondary">
            {unit}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? <FieldMessage message={error} tone="danger" /> : null}
      {hint && !error ? <FieldMessage message={hint} /> : null}
    </View>
  );
}

const BORDER_WIDTH = 1;

const useStyles = createStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  regular: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  focusedFrame: { borderColor: colors.text },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    // No lineHeight: iOS moves the text of a single-line input off centre when it is set.
    fontFamily: typography.callout.fontFamily,
    fontSize: typography.callout.fontSize,
    color: colors.text,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    marginRight: -spacing.md,
    marginVertical: -BORDER_WIDTH,
  },
}));
