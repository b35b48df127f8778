import './disableMetadataLookup';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createSmtpMailService } from '../../../functions/src/mail/createSmtpMailService';
import { getBackend, LOOPBACK_HOST } from '../../backend/addresses';
import { createDevelopmentAccountServices } from './services/createDevelopmentAccountServices';
import { createDevelopmentCalendarServices } from './services/createDevelopmentCalendarServices';
import { createDevelopmentPurchaseServices } from './services/createDevelopmentPurchaseServices';
import { createDevelopmentSharingServices } from './services/createDevelopmentSharingServices';
import { createDevelopmentTravelServices } from './services/createDevelopmentTravelServices';

module.exports = createFunctions({
  account: createDevelopmentAccountServices(),
  calendar: createDevelopmentCalendarServices(),
  mail: createSmtpMailService(() => ({
    url: `smtp://${LOOPBACK_HOST}:${getBackend().ports.smtp}`,
    sender: 'Cuelight <hello@cuelight.example>',
  })),
  purchases: createDevelopmentPurchaseServices(),
  sharing: createDevelopmentSharingServices(),
  travel: createDevelopmentTravelServices(),
});
