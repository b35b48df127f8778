import type { AccountServices } from './account/AccountServices';
import type { CalendarServices } from './calendar/CalendarServices';
import type { MailService } from './mail/MailService';
import type { PurchaseServices } from './purchases/PurchaseServices';
import type { SharingServices } from './sharing/SharingServices';
import type { TravelServices } from './travel/TravelServices';

/** Everything outside Firebase that the functions use. The entry point supplies it. */
export interface FunctionServices {
  account: AccountServices;
  calendar: CalendarServices;
  mail: MailService;
  purchases: PurchaseServices;
  sharing: SharingServices;
  travel: TravelServices;
}
