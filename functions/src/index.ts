import { createProductionAccountServices } from './account/createProductionAccountServices';
import { createProductionCalendarServices } from './calendar/createProductionCalendarServices';
import { createFunctions } from './createFunctions';
import { createProductionMailService } from './mail/createProductionMailService';
import { createProductionPurchaseServices } from './purchases/createProductionPurchaseServices';
import { createProductionSharingServices } from './sharing/createProductionSharingServices';
import { createProductionTravelServices } from './travel/createProductionTravelServices';

module.exports = createFunctions({
  account: createProductionAccountServices(),
  calendar: createProductionCalendarServices(),
  mail: createProductionMailService(),
  purchases: createProductionPurchaseServices(),
  sharing: createProductionSharingServices(),
  travel: createProductionTravelServices(),
});
