import { formatClockTime } from '@cuelight/domain';
import { darkColors, spacing } from '@cuelight/theme';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Chip } from '../../ui/Chip';
import { HeroBackground } from '../../ui/HeroBackground';
import { Logo } from '../../ui/Logo';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/theme';

/** Shortens itself on a small phone and with large text, to keep the sign-in buttons in view. */
export function SignInHero(): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const format = useTimeFormat();
  const { top } = useSafeAreaInsets();
  return (
    <ThemeProvider palette="hero">
      <Column
        gap={isNarrow ? 'lg' : 'xxl'}
        style={[styles.hero, { paddingTop: top + (isNarrow ? spacing.md : spacing.xxl) }]}
      >
        <HeroBackground endColor={darkColors.background} />
        <Row gap="md">
          <Logo />
          <Text variant="heading">Cuelight</Text>
        </Row>
        <Column gap="md">
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={isNarrow ? 1.2 : 1}
            style={isNarrow ? undefined : styles.headline}
          >
            Be there before the moment.
          </Text>
          <Text
            variant="headline"
            weight="regular"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            Your run sheet as a live timeline, with alarms, leave times and golden hour.
          </Text>
          {!isNarrow && (
            <Row wraps style={styles.chips}>
              <Chip icon={Bell} tone="primary" label="Alarm in 10 min" />
              <Chip
                icon={Car}
                tone="travel"
                label={`Leave ${formatClockTime('13:40', format)} · 35 min`}
              />
              <Chip
                icon={Sun}
                tone="warning"
                label={`Golden hour ${formatClockTime('18:44', format)}`}
              />
            </Row>
          )}
        </Column>
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingHorizontal: 28,
    paddingBottom: 56,
    backgroundColor: darkColors.background,
  },
  headline: { maxWidth: 300, fontSize: 38, lineHeight: 42 },
  chips: { marginTop: spacing.md },
});
