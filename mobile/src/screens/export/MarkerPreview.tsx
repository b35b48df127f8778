import { formatCount, formatTimecode, type MarkerPlan } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const INITIAL_MARKER_COUNT = 5;
const MARKER_PAGE_SIZE = 50;

export function MarkerPreview({ plan }: { plan: MarkerPlan }): ReactElement {
  const { markers, skippedCount, outOfRangeCount, startFrame } = plan;
  const [visibleCount, setVisibleCount] = useState(INITIAL_MARKER_COUNT);
  const nextPageSize = Math.min(MARKER_PAGE_SIZE, markers.length - visibleCount);

  return (
    <Section title="Preview" detail={formatCount(markers.length, 'marker')}>
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(skippedCount, 'note is', 'notes are')} before the clip start and will be skipped.`}
        />
      )}
      {outOfRangeCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(outOfRangeCount, 'note is', 'notes are')} past the end of a 24-hour Resolve timeline. Export again with a later clip start.`}
        />
      )}
      {markers.length > 0 && (
        <ListGroup>
          {markers.slice(0, visibleCount).map(({ frameIndex, text }, index) => (
            <Row key={index} gap="md" align="baseline" wraps style={styles.row}>
              <Text variant="label" color="primary" isTabular>
                {formatTimecode(startFrame + frameIndex, plan)}
              </Text>
              <Text numberOfLines={2} style={styles.text}>
                {text}
              </Text>
            </Row>
          ))}
          {nextPageSize > 0 && (
            <Button
              label={`Show ${nextPageSize} more`}
              variant="text"
              isCompact
              onPress={() => setVisibleCount(visibleCount + nextPageSize)}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: 14, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: 150 },
});
