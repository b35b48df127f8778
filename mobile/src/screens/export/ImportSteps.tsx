import type { Editor } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EDITOR_GUIDES } from './editors';

export function ImportSteps({ editor }: { editor: Editor }): ReactElement {
  const { name, importSteps } = EDITOR_GUIDES[editor];
  return (
    <Section title={`Then in ${name}`}>
      <Card>
        <Column gap="md">
          {importSteps.map((step, index) => (
            <Row key={step} gap="md" align="flex-start">
              <Text weight="bold" color="primary" isTabular>
                {index + 1}
              </Text>
              <Text style={styles.step}>{step}</Text>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
