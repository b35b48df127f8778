import { heroColors } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width="40" height="40" rx="11" fill={heroColors.primary} />
        <Path
          d="M27.1 12.9a10 10 0 1 0 0 14.2"
          fill="none"
          stroke={heroColors.onPrimary}
          strokeWidth="3.6"
          strokeLinecap="round"
        />
        <Circle cx="20" cy="20" r="3.8" fill={heroColors.text} />
      </Svg>
    </View>
  );
}
