import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useRuntime';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LegalLinks(): ReactElement {
  const { appInfo, links } = useServices();
  const urlsByLabel = { Terms: appInfo.termsUrl, Privacy: appInfo.privacyUrl };
  return (
    <Row gap="xl" justify="center">
      {Object.entries(urlsByLabel).map(([label, url]) => (
        <Touchable key={label} role="link" onPress={() => void links.openUrl(url)}>
          <Text variant="caption" color="textSecondary" align="center" style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
