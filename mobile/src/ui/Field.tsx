import { radii, spacing } from '@cuelight/theme';
import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';
import { createStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** For a field whose purpose the screen already shows. The label is still read aloud. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string | null;
}

/** A control's label above it, and its error or hint below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
