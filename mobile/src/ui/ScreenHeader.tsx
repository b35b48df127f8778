import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { SCREEN_MARGIN } from './Screen';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `back` is for a pushed screen and `close` for a form. A tab's screen has neither. */
  exit?: 'back' | 'close';
  /** The actions at the far end. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exit, children }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const tabTitleVariant = subtitle ? 'heading' : 'display';
  return (
    <Row gap="md" style={styles.header}>
      {exit === 'back' && (
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      )}
      {exit === 'close' && <IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      <Column fills>
        <Text
          role="heading"
          variant={exit ? 'headline' : tabTitleVariant}
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children ? <Row>{children}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
