import { spacing } from '@cuelight/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme';

interface MessageStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  /** Further actions. */
  children?: ReactNode;
}

/** An empty, error or offline state that says what to do next. Put it in a `ScreenScroll`. */
export function MessageState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: MessageStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {(action || children) && (
        <Column gap="sm" style={styles.content}>
          {action && <Button {...action} />}
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  content: { width: '100%', maxWidth: 300 },
});
