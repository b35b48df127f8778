import { getAllowance, MINUTE_MS, type GateReason, type User } from '@cuelight/domain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { HeroCard } from '../../ui/HeroCard';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useDateFormatter } from './useDateFormatter';

const REASONS: Record<GateReason, { icon: IconSource; title: string; message: string }> = {
  jobNeedsPlan: {
    icon: Briefcase,
    title: 'Add your own jobs',
    message: 'A new job needs a plan or one event. Joining someone’s crew is always free.',
  },
  noUploadsLeft: {
    icon: FileUp,
    title: 'No uploads left',
    message: 'Get more to read this run sheet. Typing items in is always free.',
  },
  calendarNeedsPlan: {
    icon: Calendar,
    title: 'Google Calendar needs a plan',
    message: 'Your bookings become jobs by themselves, and move when the date does.',
  },
};

export function GateReasonCard({ reason, user }: { reason: GateReason; user: User }): ReactElement {
  const now = useNow(MINUTE_MS);
  const formatDay = useDateFormatter('dayAndMonth');
  const hasLargeText = useHasLargeText();
  const { icon, title, message } = REASONS[reason];
  const resetAt = reason === 'noUploadsLeft' ? getAllowance(user, null, now).resetAt : null;
  const resetText = resetAt === null ? '' : ` Your plan resets on ${formatDay(resetAt)}.`;
  return (
    <HeroCard>
      <Row gap="md" align="flex-start">
        {!hasLargeText && <IconTile icon={icon} size={44} />}
        <Column fills gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message + resetText}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
