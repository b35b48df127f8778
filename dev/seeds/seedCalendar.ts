import '../backend/emulatorEnvironment';
import { connectCalendar } from '../../functions/src/calendar/connectCalendar';
import { createDevelopmentCalendarServices } from '../functions/src/services/createDevelopmentCalendarServices';
import type { FakeGoogleAccount } from '../servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../servers/google/fakeGoogleClient';

/** Connects the user, who needs a tier, and runs the first sync. */
export async function seedCalendarConnection(
  user: { id: string },
  account: Partial<FakeGoogleAccount>,
): Promise<void> {
  await updateGoogleAccount(user.id, account);
  await connectCalendar(user.id, user.id, createDevelopmentCalendarServices().getSettings());
}
