import { getDefaultItemDate, LIMITS } from '@cuelight/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactElement } from 'react';
import { JobLoader } from '../../components/JobLoader';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import { buildBlankItem } from '../../store/timeline/itemActions';
import type { JobData } from '../../sync/AccountState';
import { MessageState } from '../../ui/MessageState';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CrewItemView } from './CrewItemView';
import { ItemForm } from './ItemForm';

function UnavailableItem({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNavigation();
  // The screen is still visible while it closes, after the user deleted or added the item.
  const isFocused = useIsFocused();
  return (
    <Screen>
      <ScreenHeader title="Item" exit="close" />
      {isFocused && (
        <ScreenScroll>
          <MessageState
            icon={ListX}
            tone="neutral"
            title={title}
            message={message}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}

function NewItem({ jobData, date }: { jobData: JobData; date?: string }): ReactElement {
  const session = useSession();
  const [scheduledItem] = useState(() =>
    buildBlankItem(
      session,
      jobData,
      date ?? getDefaultItemDate(jobData.job, session.services.clock.now()),
    ),
  );
  if (jobData.items.length >= LIMITS.itemsPerJob) {
    return (
      <UnavailableItem
        title="This run sheet is full"
        message={`A job holds up to ${LIMITS.itemsPerJob.toLocaleString('en')} items. Delete one, or put the rest in a second job.`}
      />
    );
  }
  return <ItemForm jobData={jobData} scheduledItem={scheduledItem} isNew />;
}

function ExistingItem({ jobData, itemId }: { jobData: JobData; itemId: string }): ReactElement {
  const scheduledItem = getJobSchedule(jobData).scheduledItems.find(
    ({ item }) => item.id === itemId,
  );
  if (!scheduledItem) {
    return (
      <UnavailableItem
        title="This item was removed"
        message="It’s no longer on the run sheet, and its alarms are off."
      />
    );
  }
  return jobData.role === 'owner' ? (
    <ItemForm key={itemId} jobData={jobData} scheduledItem={scheduledItem} isNew={false} />
  ) : (
    <CrewItemView jobData={jobData} scheduledItem={scheduledItem} />
  );
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { jobId, itemId, date } = route.params;
  return (
    <JobLoader jobId={jobId} title="Item">
      {(jobData) =>
        itemId === undefined ? (
          <NewItem jobData={jobData} date={date} />
        ) : (
          <ExistingItem jobData={jobData} itemId={itemId} />
        )
      }
    </JobLoader>
  );
}
