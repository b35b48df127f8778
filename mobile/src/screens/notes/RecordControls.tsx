import { radii, spacing } from '@cuelight/theme';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { createStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const RECORD_BUTTON_SIZE = 80;

interface RecordControlsProps {
  status: 'idle' | 'listening' | 'finishing';
  onRecordPress(): void;
  onType(): void;
  onDiscard?(): void;
}

/** Record and stop share one position, so that a thumb can press both without looking. */
export function RecordControls({
  status,
  onRecordPress,
  onType,
  onDiscard,
}: RecordControlsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isIdle = status === 'idle';
  return (
    <Row gap="xl">
      <Row fills justify="flex-end">
        <IconButton
          icon={Keyboard}
          label={isIdle ? 'Type a note' : 'Type instead'}
          onPress={onType}
        />
      </Row>
      <View style={[styles.halo, !isIdle && styles.activeHalo]}>
        <Touchable
          aria-label={isIdle ? 'Record a note' : 'Stop and save'}
          onPress={onRecordPress}
          style={styles.recordButton}
        >
          {isIdle && <Icon source={Mic} size={32} color="onPrimary" />}
          {status === 'listening' && <View style={styles.stopMark} />}
          {status === 'finishing' && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
        </Touchable>
      </View>
      <Row fills>
        {onDiscard && <IconButton icon={X} label="Discard note" onPress={onDiscard} />}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  halo: { padding: spacing.sm, borderRadius: radii.pill },
  activeHalo: { backgroundColor: colors.primaryContainer },
  recordButton: {
    alignItems: 'center',
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  stopMark: { width: 26, height: 26, borderRadius: 7, backgroundColor: colors.onPrimary },
}));
