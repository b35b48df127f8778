import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RunSheetIllustration } from '../../components/imports/RunSheetIllustration';
import { FormerJobList } from '../../components/notes/FormerJobList';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { usePlanGate } from '../../hooks/usePlanGate';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddOptions } from './AddOptions';
import { JoinButton } from './JoinButton';

export function NoJobs({ onJoin }: { onJoin(): void }): ReactElement {
  const openGatedAction = usePlanGate();
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="xl" style={styles.container}>
      {!isNarrow && <RunSheetIllustration />}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          Your first job starts here
        </Text>
        <Text color="textSecondary" align="center">
          Bring in a run sheet and get the whole day as a timeline, with alarms.
        </Text>
      </Column>
      <Column gap="xs">
        <AddOptions onChoose={openGatedAction} />
        <JoinButton onPress={onJoin} />
      </Column>
      <FormerJobList />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg },
  text: { alignSelf: 'center', maxWidth: 300 },
});
