import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { TestApp } from './launchApp';

/** Waits for the previous refresh to end, and starts another. */
export async function pullToRefresh({ screen }: TestApp): Promise<void> {
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}
