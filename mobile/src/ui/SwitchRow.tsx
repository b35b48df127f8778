import { radii } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles } from './theme';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track is drawn and is not a second control. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
