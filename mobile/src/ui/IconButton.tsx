import { radii, type ColorName } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
  variant?: 'outline' | 'primary' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon source={icon} color={variant === 'primary' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  plain: { alignItems: 'center', borderRadius: radii.pill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
}));
