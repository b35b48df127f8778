import { lightColors, radii } from '@cuelight/theme';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

/** The margin, in modules, that the QR specification requires. */
const QUIET_ZONE = 4;

function buildQrPath(text: string): { path: string; moduleCount: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), moduleCount: size };
}

/** Dark on light in both themes, because not every scanner reads an inverted code. */
export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const { path, moduleCount } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label="QR code of the crew link" style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={lightColors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    borderRadius: radii.button,
    backgroundColor: lightColors.surface,
  },
});
