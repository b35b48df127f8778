import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { MessageState } from '../ui/MessageState';
import { Screen, ScreenScroll } from '../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenScroll>
        <MessageState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="Your jobs and notes are saved, and your alarms will still ring."
          action={{ label: 'Reopen Cuelight', onPress: resetErrorBoundary }}
        />
      </ScreenScroll>
    </Screen>
  );
}
