import { formatCount } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { MessageState } from '../../ui/MessageState';
import { ProgressBar } from '../../ui/ProgressBar';
import { SCREEN_MARGIN, ScreenFooter, ScreenScroll, useBottomInset } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddShotsButton } from './AddShotsButton';
import { ItemChecklist, type ChecklistSection } from './ItemChecklist';
import { useChecklists } from './useChecklists';

function NoChecklists({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const isOwner = jobData.role === 'owner';
  return (
    <ScreenScroll>
      <MessageState
        icon={ListChecks}
        title="No shots yet"
        message={
          isOwner
            ? 'Attach a shot list to any item on the timeline, then tick it off on the day.'
            : 'Shots that the owner adds appear here for you to tick off.'
        }
      >
        {isOwner && jobData.items.length > 0 && (
          <AddShotsButton jobData={jobData} variant="primary" />
        )}
        {isOwner && jobData.items.length === 0 && (
          <Button
            label="Add item"
            onPress={() => navigation.navigate('ItemEditor', { jobId: jobData.job.id })}
          />
        )}
      </MessageState>
    </ScreenScroll>
  );
}

/** The first section whose item is not over. Returns -1 if there is none. */
function findCurrentSectionIndex(
  jobData: JobData,
  sections: readonly ChecklistSection[],
  now: number,
): number {
  const activeItemIds = new Set(
    getJobSchedule(jobData)
      .timedItems.filter(({ currentUntil }) => currentUntil > now)
      .map(({ item }) => item.id),
  );
  return sections.findIndex(({ scheduledItem }) => activeItemIds.has(scheduledItem.item.id));
}

/** Every item's shots in timeline order, with the job's progress. It fills its parent. */
export function Checklists({ jobData }: { jobData: JobData }): ReactElement {
  const checklists = useChecklists(jobData);
  const { clock } = useServices();
  const listRef = useRef<FlashListRef<ChecklistSection>>(null);
  const paddingBottom = useBottomInset();
  // A shot that is ticked while the filter is on stays visible, so a wrong tick can be reverted.
  const [hiddenEntryIds, setHiddenEntryIds] = useState<ReadonlySet<string> | null>(null);

  const sections = getJobSchedule(jobData).scheduledItems.flatMap(
    (scheduledItem): ChecklistSection[] => {
      const checklist = checklists.get(scheduledItem.item.id);
      if (!checklist) return [];
      const visibleShots = checklist.shots.filter(
        ({ entry, isTaken }) => !isTaken || !hiddenEntryIds?.has(entry.id),
      );
      return [{ scheduledItem, checklist, visibleShots }];
    },
  );
  if (sections.length === 0) return <NoChecklists jobData={jobData} />;

  function scrollToCurrentSection(): void {
    const index = findCurrentSectionIndex(jobData, sections, clock.now());
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  const isOwner = jobData.role === 'owner';
  const shots = sections.flatMap(({ checklist }) => checklist.shots);
  const takenEntryIds = shots.filter(({ isTaken }) => isTaken).map(({ entry }) => entry.id);

  return (
    <Column fills>
      <Column style={styles.progress}>
        <Row justify="space-between" wraps>
          <Text variant="heading" isTabular>
            {takenEntryIds.length} of {formatCount(shots.length, 'shot')}
          </Text>
          <Button
            label={hiddenEntryIds ? 'Show all' : 'Hide ticked'}
            variant="text"
            isCompact
            onPress={() => setHiddenEntryIds(hiddenEntryIds ? null : new Set(takenEntryIds))}
          />
        </Row>
        <ProgressBar label="Shots taken" fraction={takenEntryIds.length / shots.length} />
      </Column>
      <FlashList
        data={sections}
        ref={listRef}
        onLoad={scrollToCurrentSection}
        keyExtractor={({ scheduledItem }) => scheduledItem.item.id}
        renderItem={({ item: section }) => (
          <View style={styles.section}>
            <ItemChecklist jobData={jobData} section={section} />
          </View>
        )}
        contentContainerStyle={isOwner ? undefined : { paddingBottom }}
      />
      {isOwner && (
        <ScreenFooter>
          <AddShotsButton jobData={jobData} variant="soft" />
        </ScreenFooter>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
