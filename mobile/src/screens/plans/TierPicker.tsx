import {
  getActiveSubscriptionId,
  MINUTE_MS,
  MONTHLY_UPLOADS,
  PAID_TIERS,
  SUBSCRIPTIONS,
  TIER_NAMES,
  type BillingPeriod,
  type SubscriptionId,
  type User,
} from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useClockSelector } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckMark } from '../../ui/CheckMark';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PERIOD_NAMES } from './productText';
import type { Checkout } from './useCheckout';
import type { Prices } from './usePrices';

const DEFAULT_SUBSCRIPTION_ID: SubscriptionId = 'solo_month';
/** With larger text the price goes below the tier's name. */
const STACKED_FONT_SCALE = 1.3;
const PERIODS: BillingPeriod[] = ['month', 'year'];
const PERIOD_SEGMENTS = PERIODS.map((value) => ({ value, label: PERIOD_NAMES[value] }));

interface TierCardProps {
  productId: SubscriptionId;
  price: string | undefined;
  isSelected: boolean;
  /** Shown in place of the billing period. */
  status: 'Your plan' | 'Starts next' | null;
  onSelect(): void;
}

function TierCard({ productId, price, isSelected, status, onSelect }: TierCardProps): ReactElement {
  const { tier, period } = SUBSCRIPTIONS[productId];
  const isStacked = useWindowDimensions().fontScale > STACKED_FONT_SCALE;
  const contents = `${MONTHLY_UPLOADS[tier]} run sheets a month`;
  const labelParts = [
    TIER_NAMES[tier],
    contents,
    price ? `${price} a ${period}` : 'not available',
    status?.toLowerCase(),
  ];
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onSelect}
      style={styles.tierCard}
    >
      <CheckMark shape="radio" isChecked={isSelected} />
      <View style={[styles.details, !isStacked && styles.sideBySide]}>
        <Column style={styles.tierText}>
          <Text variant="headline" weight="bold">
            {TIER_NAMES[tier]}
          </Text>
          <Text variant="caption" color="textSecondary">
            {contents}
          </Text>
        </Column>
        <View style={isStacked ? styles.priceLine : styles.priceColumn}>
          <Text weight="bold" isTabular>
            {price ?? '–'}
          </Text>
          <Text
            variant="caption"
            color={status ? 'primary' : 'textSecondary'}
            weight={status ? 'semibold' : 'regular'}
          >
            {status ?? `a ${period}`}
          </Text>
        </View>
      </View>
    </Card>
  );
}

interface TierPickerProps {
  user: User;
  prices: Prices;
  checkout: Checkout;
}

export function TierPicker({ user, prices, checkout }: TierPickerProps): ReactElement {
  const isOnline = useDevice((state) => state.isOnline);
  const isNarrow = useIsNarrowLayout();
  const currentId = useClockSelector(MINUTE_MS, (now) => getActiveSubscriptionId(user, now));
  const [chosenId, setChosenId] = useState<SubscriptionId | null>(null);
  const selectedId = chosenId ?? currentId ?? DEFAULT_SUBSCRIPTION_ID;
  const { tier: selectedTier, period } = SUBSCRIPTIONS[selectedId];
  const price = prices[selectedId];

  function getStatus(productId: SubscriptionId): TierCardProps['status'] {
    if (productId === currentId) return 'Your plan';
    const { nextPlan } = user;
    return currentId && nextPlan && productId === `${nextPlan.tier}_${nextPlan.period}`
      ? 'Starts next'
      : null;
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label="Billing period"
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={(value) => setChosenId(`${selectedTier}_${value}`)}
      />
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {PAID_TIERS.map((tier) => {
          const productId: SubscriptionId = `${tier}_${period}`;
          return (
            <TierCard
              key={tier}
              productId={productId}
              price={prices[productId]}
              isSelected={productId === selectedId}
              status={getStatus(productId)}
              onSelect={() => setChosenId(productId)}
            />
          );
        })}
      </Column>
      {getStatus(selectedId) === null && price !== undefined && (
        <Button
          label={`${currentId ? 'Switch' : 'Subscribe'} to ${TIER_NAMES[selectedTier]}${isNarrow ? '\n' : ' · '}${price} a ${period}`}
          isLoading={checkout.activeOperation === selectedId}
          isDisabled={!isOnline}
          onPress={() => checkout.buyProduct(selectedId)}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Every plan has unlimited events and Google Calendar.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tierCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  priceColumn: { alignItems: 'flex-end' },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  tierText: { flexShrink: 1 },
});
