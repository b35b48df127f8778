import { formatAge, formatCount, getLocalDate, MINUTE_MS } from '@cuelight/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function SyncCard({
  isSyncing,
  onSync,
}: {
  isSyncing: boolean;
  onSync(): void;
}): ReactElement {
  const now = useNow(MINUTE_MS);
  const isOnline = useDevice((state) => state.isOnline);
  const today = useDevice((state) => getLocalDate(now, state.timeZone));
  const syncedAt = useAccount((state) => state.user?.calendarSyncedAt ?? null);
  const jobCount = useAccount(
    (state) =>
      Object.values(state.jobs).filter(
        ({ job, role }) =>
          role === 'owner' &&
          job.source === 'calendar' &&
          !job.isRemovedFromCalendar &&
          job.endDate >= today,
      ).length,
  );
  const lastSync = syncedAt === null ? 'Not synced yet' : `Synced ${formatAge(now - syncedAt)}`;

  return (
    <HeroCard>
      <Row justify="space-between" gap="md" wraps>
        <Column gap="xs" style={styles.text}>
          <Text variant="overline" color="primary">
            Connected
          </Text>
          <Text variant="heading">{formatCount(jobCount, 'upcoming job')}</Text>
          <Text variant="caption" color="textSecondary">
            {isSyncing ? 'Syncing…' : lastSync}
          </Text>
        </Column>
        <Button
          isCompact
          icon={RefreshCw}
          label="Sync"
          accessibilityLabel="Sync now"
          isLoading={isSyncing}
          isDisabled={!isOnline}
          onPress={onSync}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
