import { buildInvitationMessage, type Job } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { QrCode } from './QrCode';

const QR_CODE_SIZE = 180;

export function LinkCard({ job, shareUrl }: { job: Job; shareUrl: string }): ReactElement {
  const { sharing } = useServices();
  const showToast = useToast();

  function sendLink(): void {
    sharing
      .shareText(buildInvitationMessage(job, shareUrl))
      .catch(() => showToast({ message: 'Couldn’t open the share sheet. Copy the link instead.' }));
  }

  function copyLink(): void {
    sharing.copyText(shareUrl);
    showToast({ message: 'Link copied' });
  }

  return (
    <HeroCard style={styles.card}>
      <QrCode text={shareUrl} size={QR_CODE_SIZE} />
      <Column>
        <Text variant="headline" align="center">
          Scan to join
        </Text>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {shareUrl.replace('https://', '')}
        </Text>
      </Column>
      <Row wraps>
        <Button label="Send link" icon={Share} onPress={sendLink} style={styles.button} />
        <Button
          label="Copy"
          accessibilityLabel="Copy link"
          icon={Copy}
          variant="outline"
          onPress={copyLink}
          style={styles.button}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xl },
  button: { flexGrow: 1 },
});
