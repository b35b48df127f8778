import { radii } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Spreading a string keeps a surrogate pair together.
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text weight="bold" color="primary" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
