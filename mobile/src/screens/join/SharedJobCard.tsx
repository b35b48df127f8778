import { formatDateRange, getMemberName, type SharedJobPreview } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/crew/Avatar';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A longer title in the display size would push the name field off a small screen. */
const LONG_TITLE_LENGTH = 30;
const ROLE_HEADINGS = { crew: 'You’re already on this job', owner: 'This is your own job' };

export function SharedJobCard({ preview }: { preview: SharedJobPreview }): ReactElement {
  const { job, role, ownerProfession } = preview;
  const ownerName = getMemberName({ displayName: preview.ownerName, role: 'owner' });
  return (
    <HeroCard>
      <Text variant="overline" color="primary" maxFontSizeMultiplier={1.3}>
        {role === null ? 'You’re invited to the crew' : ROLE_HEADINGS[role]}
      </Text>
      <Column gap="xs">
        <Text role="heading" variant={job.title.length > LONG_TITLE_LENGTH ? 'heading' : 'display'}>
          {job.title}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.5}>
          {formatDateRange(job.startDate, job.endDate)}
        </Text>
      </Column>
      <Row gap="md" style={styles.owner}>
        <Avatar name={ownerName} />
        <Column fills>
          <Text weight="semibold" maxFontSizeMultiplier={1.5}>
            {ownerName}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {[ownerProfession, 'Owner'].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ owner: { marginTop: spacing.md } });
