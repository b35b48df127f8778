import { clockTimeSchema, dateSchema } from '@cuelight/domain';
import { darkColors, lightColors, radii, spacing, textVariants } from '@cuelight/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../mobile/src/services/NativeComponents';

const MODES = {
  date: { label: 'Date (YYYY-MM-DD)', schema: dateSchema },
  time: { label: 'Time (HH:mm)', schema: clockTimeSchema },
};

/** A text field that, like the system picker, reports valid values only. */
export function FakeDateTimePicker({
  mode,
  value,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  const [partialText, setPartialText] = useState<string | null>(null);
  const { label, schema } = MODES[mode];
  const colors = isDark ? darkColors : lightColors;

  function handleChangeText(text: string): void {
    const isValid = schema.safeParse(text).success;
    setPartialText(isValid ? null : text);
    if (isValid) onChange(text);
  }

  return (
    <TextInput
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.3}
      value={partialText ?? value}
      onChangeText={handleChangeText}
      style={[
        styles.input,
        {
          backgroundColor: colors.surfaceMuted,
          color: partialText === null ? colors.text : colors.error,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textVariants.display,
    width: '100%',
    paddingVertical: spacing.xl,
    borderRadius: radii.button,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
