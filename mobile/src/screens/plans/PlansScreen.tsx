import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConsumableTiles } from './ConsumableTiles';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PlansLayout } from './PlansLayout';
import { TierPicker } from './TierPicker';
import { useCheckout } from './useCheckout';

export function PlansScreen(): ReactElement {
  const checkout = useCheckout();
  return (
    <PlansLayout
      checkout={checkout}
      renderSummary={(user) => <CurrentPlanCard user={user} />}
      renderOffers={(user, prices) => (
        <>
          <TierPicker user={user} prices={prices} checkout={checkout} />
          <Section title="No subscription">
            <ConsumableTiles
              productIds={['event', 'pack1', 'pack3']}
              prices={prices}
              checkout={checkout}
            />
            <Text variant="caption" color="textSecondary" align="center">
              An event adds a job. Extra uploads don’t.
            </Text>
          </Section>
        </>
      )}
    />
  );
}
