import { spacing } from '@cuelight/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  /** Hidden with large text, when the subtitle shows a `warning` tone instead. */
  icon?: IconSource;
  tone?: Tone;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron unless this is given; `null` shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const chevron = onPress && <Icon source={ChevronRight} size={18} color="textSecondary" />;
  const content = (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Column fills>
        <Text weight="semibold" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={hasLargeText && tone === 'warning' ? 'warning' : 'textSecondary'}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
