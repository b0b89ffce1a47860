import Svg, { Path, Rect } from 'react-native-svg';

import { logoGeometry } from '../constants/logo';
import { colors } from '../constants/theme';

export default function Logo({ size = 56, inverted = false }) {
  const { size: viewBoxSize, cornerRadius, strokeWidth, path } = logoGeometry;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={cornerRadius}
        fill={inverted ? colors.white : colors.primary}
      />
      <Path
        d={path}
        fill="none"
        stroke={inverted ? colors.primary : colors.white}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
