import { radii } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount, useSession } from '../hooks/useSession';
import type { SyncIssue } from '../sync/syncIssues';
import { Notice } from '../ui/Notice';
import { SCREEN_MARGIN } from '../ui/Screen';
import { createStyles } from '../ui/theme';

function getIssueMessage(issue: SyncIssue): string {
  switch (issue.kind) {
    case 'refusedWrite':
      return `${issue.description} wasn’t saved. It changed on another device, or you no longer have access.`;
    case 'refusedNotes':
      return 'A note couldn’t be backed up. It’s safe on this phone.';
    case 'unreadableCopy':
      return 'Some saved jobs couldn’t be read on this phone. They and their alarms return once you’re online.';
    case 'unreadableWrites':
      return 'Some unsent changes couldn’t be read on this phone. Check your latest notes and edits.';
    case 'storageWriteFailed':
      return 'This phone couldn’t save your changes. Free up storage, and keep Cuelight open until it syncs.';
    case 'invalidDocument':
      return 'Part of a job couldn’t be shown. Update Cuelight and check the run sheet.';
  }
}

/** Shows the oldest sync issue over every screen until the user acknowledges it. */
export function SyncIssueBanner(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { dismissIssue } = useSession();
  const issue = useAccount((state) => state.issues[0]);
  if (!issue) return null;
  const action = {
    label: issue.kind === 'refusedNotes' ? 'Try again' : 'OK',
    onPress: () => dismissIssue(issue),
  };
  return (
    <View style={[styles.banner, { top }]}>
      <Notice tone="error" message={getIssueMessage(issue)} action={action} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    // Below the header, so that its buttons stay usable.
    marginTop: 60,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.error,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
