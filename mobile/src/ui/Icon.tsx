import type { ColorName } from '@cuelight/theme';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

export interface IconSourceProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** A Lucide icon or a logo. */
export type IconSource = ComponentType<IconSourceProps>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ source: Source, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
