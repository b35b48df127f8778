import type { User } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Store from 'lucide-react-native/icons/store';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { MessageState } from '../../ui/MessageState';
import { Screen, SCREEN_MARGIN, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { CheckoutNotice } from './CheckoutNotice';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { SubscriptionTerms } from './SubscriptionTerms';
import type { Checkout } from './useCheckout';
import { usePrices, type Prices } from './usePrices';

const SUMMARY_SKELETON_HEIGHT = 116;
const OFFER_SKELETON_HEIGHTS = [44, 66, 66, 66, 88];

interface PlansLayoutProps {
  exit?: 'close';
  checkout: Checkout;
  renderSummary(user: User): ReactNode;
  renderOffers(user: User, prices: Prices): ReactNode;
}

/** What the Plans tab and the plan gate share, with their loading, failed and offline states. */
export function PlansLayout({
  exit,
  checkout,
  renderSummary,
  renderOffers,
}: PlansLayoutProps): ReactElement {
  const user = useAccount((state) => state.user);
  const isOnline = useDevice((state) => state.isOnline);
  const { prices, reloadPrices } = usePrices();
  const hasPrices = typeof prices === 'object';

  function renderCatalog(): ReactNode {
    if (user && hasPrices) return renderOffers(user, prices);
    if (!isOnline) {
      return (
        <MessageState
          icon={CloudOff}
          tone="neutral"
          title="Plans need a connection"
          message="They’ll appear here when you’re back online."
        />
      );
    }
    if (prices === 'failed') {
      return (
        <MessageState
          icon={Store}
          tone="warning"
          title="Couldn’t load prices"
          message="Check that you’re signed in to your phone’s app store, then try again."
          action={{ label: 'Try again', onPress: reloadPrices }}
        />
      );
    }
    return (
      <Skeleton
        heights={
          user ? OFFER_SKELETON_HEIGHTS : [SUMMARY_SKELETON_HEIGHT, ...OFFER_SKELETON_HEIGHTS]
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Plans" exit={exit}>
        <Button
          variant="text"
          isCompact
          label="Restore"
          accessibilityLabel="Restore purchases"
          isLoading={checkout.activeOperation === 'restore'}
          onPress={checkout.restorePurchases}
        />
      </ScreenHeader>
      <View style={styles.notice}>
        <CheckoutNotice checkout={checkout} hasPrices={hasPrices} />
      </View>
      <ScreenScroll>
        {user && renderSummary(user)}
        {renderCatalog()}
        {user && prices !== 'loading' && <ManageSubscriptionRow user={user} />}
        {user && hasPrices && <SubscriptionTerms />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
