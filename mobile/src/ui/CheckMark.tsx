import { radii } from '@cuelight/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createStyles } from './theme';

interface CheckMarkProps {
  isChecked: boolean;
  shape?: 'checkbox' | 'radio';
}

/** The mark only. The row around it carries the role and `aria-checked`. */
export function CheckMark({ isChecked, shape = 'checkbox' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon source={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  radio: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
