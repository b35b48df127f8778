import { createAccountFunctions } from './account/createAccountFunctions';
import { createCalendarFunctions } from './calendar/createCalendarFunctions';
import type { FunctionExports } from './common/callables';
import type { FunctionServices } from './FunctionServices';
import { createJobFunctions } from './jobs/createJobFunctions';
import { createPurchaseFunctions } from './purchases/createPurchaseFunctions';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import { createSharingFunctions } from './sharing/createSharingFunctions';
import { createTravelFunctions } from './travel/createTravelFunctions';
import { createUploadFunctions } from './uploads/createUploadFunctions';

export function createFunctions(services: FunctionServices): FunctionExports {
  return {
    ...createAccountFunctions(services),
    ...createCalendarFunctions(services),
    ...createJobFunctions(),
    ...createPurchaseFunctions(services),
    ...createReminderFunctions(services),
    ...createSharingFunctions(services),
    ...createTravelFunctions(services),
    ...createUploadFunctions(),
  };
}
