import { formatDateRange } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useSession';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

/** The jobs that the user left or was removed from, each of which opens the notes that they keep. */
export function FormerJobList(): ReactElement | null {
  const navigation = useNavigation();
  const formerJobs = useAccount((state) => state.formerJobs);
  if (formerJobs.length === 0) return null;
  const newestFirst = [...formerJobs].sort((first, second) =>
    second.startDate.localeCompare(first.startDate),
  );
  return (
    <Section title="No longer shared">
      <ListGroup>
        {newestFirst.map(({ id, title, startDate, endDate }) => (
          <ListRow
            key={id}
            icon={NotebookPen}
            tone="neutral"
            title={title}
            subtitle={`${formatDateRange(startDate, endDate)} · Your notes`}
            onPress={() => navigation.navigate('Notes', { jobId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
