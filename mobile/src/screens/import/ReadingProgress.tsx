import type { UploadKind } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RunSheetIllustration } from '../../components/imports/RunSheetIllustration';
import { describeSource, getSourceKind, type UploadSource } from '../../store/imports/uploadSource';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

const DURATION_HINTS: Record<UploadKind, string> = {
  text: 'This takes a few seconds.',
  pdf: 'This takes a few seconds, or up to a minute for a scan.',
  image: 'Photos take a few seconds a page.',
};

export function ReadingProgress({ source }: { source: UploadSource }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <RunSheetIllustration />
      <Column role="status" gap="sm">
        <Text role="heading" variant="heading" align="center">
          Reading your run sheet
        </Text>
        <Text weight="semibold" align="center" numberOfLines={2}>
          {describeSource(source)}
        </Text>
        <Text color="textSecondary" align="center">
          {DURATION_HINTS[getSourceKind(source)]} If you leave this screen, it will be waiting in
          Jobs.
        </Text>
      </Column>
      <ActivityIndicator aria-label="Reading" size="large" color={colors.primary} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingHorizontal: spacing.xl } });
