import { heroColors, heroGradient, radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from './Card';
import { HeroBackground } from './HeroBackground';
import { ThemeProvider } from './theme';

/** The dark gradient card. Its content gets the hero palette, in both themes. */
export function HeroCard({ style, children, ...props }: CardProps): ReactElement {
  return (
    <Card style={[styles.card, style]} {...props}>
      <HeroBackground />
      <ThemeProvider palette="hero">{children}</ThemeProvider>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.banner,
    borderColor: heroColors.border,
    backgroundColor: heroGradient.start,
  },
});
