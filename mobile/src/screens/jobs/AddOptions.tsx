import Calendar from 'lucide-react-native/icons/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useSession';
import type { GatedAction } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';

/** The three ways to start a job. */
export function AddOptions({ onChoose }: { onChoose(action: GatedAction): void }): ReactElement {
  const isCalendarConnected = useAccount((state) => state.user?.calendarConnected ?? false);
  return (
    <Column gap="md">
      <Card isFlush>
        <ListRow
          icon={FileUp}
          title="Upload run sheet"
          subtitle="PDF, photo or pasted text"
          onPress={() => onChoose({ kind: 'upload' })}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon={Calendar}
          title={isCalendarConnected ? 'Choose calendars' : 'Connect calendar'}
          subtitle="Jobs appear from Google Calendar"
          onPress={() => onChoose({ kind: 'calendar' })}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon={Plus}
          title="Add job"
          subtitle="Type in the title and date"
          onPress={() => onChoose({ kind: 'addJob' })}
        />
      </Card>
    </Column>
  );
}
