import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The disclosures that both stores require beside a subscription's price. */
export function SubscriptionTerms(): ReactElement {
  const { appInfo, links } = useServices();
  const documents = [
    { label: 'Terms of use', url: appInfo.termsUrl },
    { label: 'Privacy policy', url: appInfo.privacyUrl },
  ];
  return (
    <Column>
      <Text variant="caption" color="textSecondary" align="center">
        A plan is charged to your store account, and renews each month or year at the price shown
        unless you cancel at least 24 hours before it renews. Cancel any time in your store’s
        subscription settings. Monthly uploads don’t roll over. Events and extra uploads never
        expire.
      </Text>
      <Row justify="center" gap="lg" wraps>
        {documents.map(({ label, url }) => (
          <Touchable key={label} role="link" onPress={() => void links.openUrl(url)}>
            <Text variant="label" color="primary">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
