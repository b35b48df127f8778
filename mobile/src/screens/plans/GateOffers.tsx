import { formatCount, UPLOADS_PER_PAID_EVENT, type GateReason, type User } from '@cuelight/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { ConsumableTiles } from './ConsumableTiles';
import { TierPicker } from './TierPicker';
import type { Checkout } from './useCheckout';
import type { Prices } from './usePrices';

interface GateOffersProps {
  reason: GateReason;
  /** Whether the upload is for an existing job, which an event can be applied to. */
  hasJob: boolean;
  user: User;
  prices: Prices;
  checkout: Checkout;
}

/** Offers only the products that open the gate. */
export function GateOffers({
  reason,
  hasJob,
  user,
  prices,
  checkout,
}: GateOffersProps): ReactElement {
  const spinner = <ActivityIndicator aria-hidden color={useColors().primary} />;
  const tierPicker = <TierPicker user={user} prices={prices} checkout={checkout} />;

  if (reason === 'noUploadsLeft') {
    const canApplyCredit = hasJob && user.eventCredits > 0;
    return (
      <>
        {canApplyCredit && (
          <ListGroup>
            <ListRow
              icon={Ticket}
              title="Use an event on this job"
              subtitle={`Adds ${UPLOADS_PER_PAID_EVENT} uploads. You have ${formatCount(user.eventCredits, 'event')}.`}
              trailing={checkout.activeOperation === 'applyCredit' ? spinner : undefined}
              onPress={checkout.applyEventCredit}
            />
          </ListGroup>
        )}
        {!hasJob && user.eventCredits > 0 && (
          <Notice
            tone="primary"
            icon={Ticket}
            message={`You have ${formatCount(user.eventCredits, 'event')}. Add the job first, then use it for ${UPLOADS_PER_PAID_EVENT} uploads.`}
          />
        )}
        <Section title="Pay once">
          <ConsumableTiles
            productIds={
              hasJob && !canApplyCredit ? ['pack1', 'pack3', 'event'] : ['pack1', 'pack3']
            }
            prices={prices}
            checkout={checkout}
          />
        </Section>
        <Section title="More every month">{tierPicker}</Section>
      </>
    );
  }

  const eventPrice = reason === 'jobNeedsPlan' ? prices.event : undefined;
  const eventSummary = `One job with ${UPLOADS_PER_PAID_EVENT} run sheet uploads`;
  return (
    <>
      {tierPicker}
      {eventPrice !== undefined && (
        <Section title="No subscription">
          <ListGroup>
            <ListRow
              icon={Ticket}
              title="One event"
              subtitle={eventSummary}
              aria-label={`Buy One event, ${eventSummary}, ${eventPrice}`}
              trailing={
                checkout.activeOperation === 'event' ? (
                  spinner
                ) : (
                  <Text weight="bold" color="primary" isTabular>
                    {eventPrice}
                  </Text>
                )
              }
              onPress={() => checkout.buyProduct('event')}
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
