import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps extends FieldProps {
  /** `null` shows `placeholder` as an action, such as "Add time". */
  value: string | null;
  placeholder?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  onPress(): void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function FieldButton({
  value,
  placeholder = 'Choose',
  icon,
  trailing,
  onPress,
  ...field
}: FieldButtonProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(field.errorMessage) && fieldStyles.invalid]}
      >
        <Text
          variant="headline"
          weight={value === null ? 'semibold' : 'regular'}
          color={value === null ? 'primary' : 'text'}
          style={styles.value}
        >
          {value ?? placeholder}
        </Text>
        {trailing}
        {icon && <Icon source={icon} size={18} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 6 } });
