import { spacing } from '@cuelight/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../services/FileService';
import { IconButton } from '../../ui/IconButton';
import { SCREEN_MARGIN, useBottomInset } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const ZOOMED_SCALE = 2.5;

interface PhotoViewerProps {
  photos: PickedFile[];
  onError(): void;
}

/** Zooms with a button, because `ScrollView` has pinch zoom on iOS only. */
export function PhotoViewer({ photos, onError }: PhotoViewerProps): ReactElement {
  const paddingBottom = useBottomInset();
  const [index, setIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = isZoomed ? ZOOMED_SCALE : 1;

  return (
    <>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal>
            <Image
              accessible
              aria-label={`Page ${index + 1} of the run sheet`}
              source={{ uri: photos[index]?.uri }}
              resizeMode="contain"
              onError={onError}
              style={{ width: size.width * scale, height: size.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <Row justify="flex-end" style={[styles.controls, { paddingBottom }]}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next page"
              isDisabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
            <Text color="textSecondary" isTabular style={styles.fill}>
              Page {index + 1} of {photos.length}
            </Text>
          </>
        )}
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
