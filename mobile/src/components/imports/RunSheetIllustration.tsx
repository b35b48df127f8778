import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const ROWS = [
  { color: 'border', titleWidth: 70 },
  { color: 'primary', titleWidth: 100 },
  { color: 'sun', titleWidth: 60 },
  { color: 'border', titleWidth: 84 },
] as const;

export function RunSheetIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={230} height={160}>
        <Rect width={230} height={160} rx={80} fill={colors.primaryContainer} />
        <G transform="rotate(-4 115 80)">
          <Rect
            x={17}
            y={25}
            width={196}
            height={110}
            rx={20}
            fill={colors.surface}
            stroke={colors.border}
          />
          {ROWS.map(({ color, titleWidth }, index) => (
            <G key={titleWidth} transform={`translate(33 ${47 + index * 19})`}>
              <Rect width={30} height={8} rx={4} fill={colors[color]} />
              <Circle cx={47} cy={4} r={5} fill={colors[color]} />
              <Rect x={64} width={titleWidth} height={8} rx={4} fill={colors.border} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
