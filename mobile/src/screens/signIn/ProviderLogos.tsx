import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { IconSourceProps } from '../../ui/Icon';

export function AppleLogo({ size, color }: IconSourceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G fill={color}>
        <Path d="M70 0c1 11-8 24-20 23-1-11 9-22 20-23z" />
        <Path d="M51 29c4 0 11-5 19-5 6 0 14 2 19 10-4 2-11 8-11 19 0 13 10 19 13 20-2 7-12 27-23 27-7 0-9-4-17-4s-11 4-17 4C22 100 9 76 9 56c0-21 13-32 25-32 7 0 13 5 17 5z" />
      </G>
    </Svg>
  );
}

/** Google's branding rules require these four colours in both themes. */
export function GoogleLogo({ size }: IconSourceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" strokeWidth="9.4">
        <Path stroke="#EA4335" d="M36.6 9.5A19.2 19.2 0 0 0 6.8 15.4" />
        <Path stroke="#FBBC05" d="M6.9 15.2a19.2 19.2 0 0 0 0 17.6" />
        <Path stroke="#34A853" d="M6.8 32.6a19.2 19.2 0 0 0 29.4 6.2" />
      </G>
      <Path
        fill="#4285F4"
        d="M24 19.6h22.9c1.4 8.7-.9 17-7.7 22.9l-6.9-6.6a13.6 13.6 0 0 0 5-7H24z"
      />
    </Svg>
  );
}
