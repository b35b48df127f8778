import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Text, or an element, at the far end of the heading. */
  detail?: ReactNode;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      ) : (
        detail
      )}
    </Row>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
