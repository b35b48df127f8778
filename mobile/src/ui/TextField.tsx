import { fontFamilies, spacing, textVariants } from '@cuelight/theme';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { MAXIMUM_FONT_SCALE } from './Text';
import { createStyles, useColors, useIsDark } from './theme';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconSource;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(errorMessage) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon source={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.headline.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
