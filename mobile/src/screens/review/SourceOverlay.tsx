import type { UploadInReview } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { Screen, SCREEN_MARGIN } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useBackButton } from '../../ui/useBackButton';
import { SourceView } from './SourceView';

interface SourceOverlayProps {
  upload: UploadInReview;
  onClose(): void;
}

/** Covers the review, which keeps its scroll position for the comparison. */
export function SourceOverlay({ upload, onClose }: SourceOverlayProps): ReactElement {
  const source = useStore(useSession().imports, (state) => state.sourcesByUploadId[upload.id]);
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Original run sheet"
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Screen>
        <Row gap="md" style={styles.header}>
          <Text
            role="heading"
            variant="headline"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {upload.fileName ?? 'Pasted text'}
          </Text>
          <Button label="Done" variant="soft" isCompact onPress={onClose} />
        </Row>
        <SourceView source={source} runSheet={upload.runSheet} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
