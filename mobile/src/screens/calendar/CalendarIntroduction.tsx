import { spacing } from '@cuelight/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function CalendarIntroduction(): ReactElement {
  return (
    <>
      <Column gap="sm" align="center" style={styles.heading}>
        <IconTile icon={CalendarCheck} size={72} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          Your bookings become jobs
        </Text>
        <Text color="textSecondary" align="center">
          The next 12 months appear with their dates and venues, multi-day events included.
        </Text>
      </Column>
      <ListGroup>
        <ListRow
          icon={RefreshCw}
          title="Follows changes"
          subtitle="A new date moves the run sheet and its alarms. Your own edits are kept."
        />
        <ListRow
          icon={ListChecks}
          title="You choose what counts"
          subtitle="Start with your main calendar, then pick others. Birthdays and recurring meetings stay out."
        />
        <ListRow
          icon={Lock}
          title="Read-only"
          subtitle="Cuelight never changes your calendar. Disconnect any time."
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.md },
});
