import { formatCount } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccount } from '../../../hooks/useSession';
import { Button } from '../../../ui/Button';
import { HeroCard } from '../../../ui/HeroCard';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function FinishedBanner({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const noteCount = useAccount((state) => state.notesByJobId[jobId]?.length ?? 0);
  return (
    <HeroCard>
      <Row justify="space-between" wraps>
        <Column>
          <Text variant="overline" color="primary" maxFontSizeMultiplier={1.3}>
            Finished
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            That’s a wrap
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {noteCount > 0
              ? `${formatCount(noteCount, 'note')} for the edit`
              : 'Every item is done'}
          </Text>
        </Column>
        {noteCount > 0 && (
          <Button
            label="Export markers"
            isCompact
            onPress={() => navigation.navigate('Export', { jobId })}
          />
        )}
      </Row>
    </HeroCard>
  );
}
