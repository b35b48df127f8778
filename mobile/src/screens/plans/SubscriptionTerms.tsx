import type { ReactElement } from 'react';
import { LegalLinks } from '../../components/LegalLinks';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The disclosures that both stores require beside a subscription's price. */
export function SubscriptionTerms(): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="textSecondary" align="center">
        A plan is charged to your store account, and renews each month or year at the price shown
        unless you cancel at least 24 hours before it renews. Cancel any time in your store’s
        subscription settings. Monthly uploads don’t roll over. Events and extra uploads never
        expire.
      </Text>
      <LegalLinks />
    </Column>
  );
}
