import { spacing } from '@cuelight/theme';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { setShotTicked } from '../../store/checklists/checklistActions';
import type { Shot } from '../../store/checklists/getChecklists';
import type { JobData } from '../../sync/AccountState';
import { CheckMark } from '../../ui/CheckMark';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ShotRowProps {
  jobData: JobData;
  shot: Shot;
  onDelete?(): void;
}

export function ShotRow({ jobData, shot, onDelete }: ShotRowProps): ReactElement {
  const session = useSession();
  const { entry, isTickedByUser, isTaken, otherTickers } = shot;
  const tickersLabel = otherTickers.length > 0 ? `Ticked by ${otherTickers.join(', ')}` : null;

  function toggleTick(): void {
    session.services.haptics.trigger('selection');
    setShotTicked(session, jobData, entry, !isTickedByUser);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isTickedByUser}
        aria-label={tickersLabel ? `${entry.text}, ${tickersLabel}` : entry.text}
        onPress={toggleTick}
        style={styles.target}
      >
        {isTaken && !isTickedByUser ? (
          <IconTile icon={Check} size={24} />
        ) : (
          <CheckMark isChecked={isTickedByUser} />
        )}
        <Column fills>
          <Text weight="medium" color={isTaken ? 'textSecondary' : 'text'}>
            {entry.text}
          </Text>
          {tickersLabel && (
            <Text variant="caption" color="primary">
              {tickersLabel}
            </Text>
          )}
        </Column>
      </Touchable>
      {onDelete && (
        <IconButton
          icon={X}
          label={`Delete ${entry.text}`}
          variant="plain"
          color="textSecondary"
          onPress={onDelete}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
