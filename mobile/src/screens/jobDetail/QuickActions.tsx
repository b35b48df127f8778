import { radii, spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { usePlanGate } from '../../hooks/usePlanGate';
import type { JobData } from '../../sync/AccountState';
import { Card } from '../../ui/Card';
import { Icon, type IconSource } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface QuickActionProps {
  icon: IconSource;
  label: string;
  onPress(): void;
}

function QuickAction({ icon, label, onPress }: QuickActionProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      isFlush
      style={[styles.action, isNarrow && styles.halfWidth]}
    >
      <Icon source={icon} size={22} color="primary" />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions({ jobData: { job, role } }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const openGatedAction = usePlanGate();
  const jobId = job.id;
  return (
    <Row align="stretch" wraps>
      {role === 'owner' && (
        <>
          <QuickAction
            icon={FileUp}
            label="Run sheet"
            onPress={() => openGatedAction({ kind: 'upload', jobId })}
          />
          <QuickAction
            icon={Link}
            label="Share"
            onPress={() => navigation.navigate('Share', { jobId })}
          />
        </>
      )}
      <QuickAction
        icon={NotebookPen}
        label="Notes"
        onPress={() => navigation.navigate('Notes', { jobId })}
      />
      <QuickAction
        icon={Clapperboard}
        label="Export"
        onPress={() => navigation.navigate('Export', { jobId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  halfWidth: { flexBasis: '40%' },
});
