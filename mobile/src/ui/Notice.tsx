import { radii, spacing } from '@cuelight/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES, useColors, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useHasLargeText';

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: Action;
}

/** An inline banner. */
export function Notice({
  message,
  tone = 'neutral',
  icon = CircleAlert,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {!hasLargeText && <Icon source={icon} size={16} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            weight="bold"
            color={foreground}
            align="right"
            maxFontSizeMultiplier={1.3}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows nothing while `message` is `null`. */
export function ErrorNotice({
  message,
  action,
}: {
  message: string | null;
  action?: Action;
}): ReactElement | null {
  return message === null ? null : <Notice tone="error" message={message} action={action} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radii.button },
  message: { flex: 1, paddingVertical: spacing.sm + 1 },
  action: { maxWidth: '40%', marginLeft: spacing.sm },
});
