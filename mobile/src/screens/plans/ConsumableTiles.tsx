import type { ConsumableId } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { CONSUMABLE_TEXT } from './productText';
import type { Checkout } from './useCheckout';
import type { Prices } from './usePrices';

interface ConsumableTilesProps {
  productIds: ConsumableId[];
  prices: Prices;
  checkout: Checkout;
}

/** A tap opens the store's own confirmation. */
export function ConsumableTiles({
  productIds,
  prices,
  checkout,
}: ConsumableTilesProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <Row align="stretch" wraps>
      {productIds.map((productId) => {
        const { name, summary } = CONSUMABLE_TEXT[productId];
        const price = prices[productId];
        const isBuying = checkout.activeOperation === productId;
        if (price === undefined) return null;
        return (
          <Card
            key={productId}
            aria-label={`Buy ${name}, ${summary}, ${price}`}
            aria-busy={isBuying}
            onPress={() => checkout.buyProduct(productId)}
            style={[styles.tile, hasLargeText && styles.fullRow]}
          >
            <Column fills={hasLargeText}>
              <Text weight="semibold">{name}</Text>
              <Text variant="caption" color="textSecondary">
                {summary}
              </Text>
            </Column>
            <Row justify="space-between" gap="xs" style={styles.price}>
              <Text weight="bold" color="primary" isTabular>
                {price}
              </Text>
              {isBuying && <ActivityIndicator aria-hidden color={colors.primary} />}
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md },
  fullRow: { flexDirection: 'row', alignItems: 'center', width: '100%', gap: spacing.sm },
  price: { marginTop: spacing.xs },
});
