import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { fitSize } from '@/features/images/utils/sizes';
import type { Size } from '@/lib/services/imageCodec';
import { radii, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

/** Height reserved for the buttons below the outline. */
const BUTTON_ROW_HEIGHT = 52;
const RADIUS = radii.thumbnail;

interface GuideOutlineProps {
  size: Size;
  /** Height reserved for the instruction above the outline. */
  topInset: number;
  isLandscape: boolean;
  hasFold: boolean;
}

function createRoundedRectPath(left: number, top: number, right: number, bottom: number): string {
  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `M${left + RADIUS} ${top}`,
    `H${right - RADIUS} ${arc} ${right} ${top + RADIUS}`,
    `V${bottom - RADIUS} ${arc} ${right - RADIUS} ${bottom}`,
    `H${left + RADIUS} ${arc} ${left} ${bottom - RADIUS}`,
    `V${top + RADIUS} ${arc} ${left + RADIUS} ${top}Z`,
  ].join(' ');
}

/** Dims the preview around a card-shaped outline. It guides framing and never crops. */
export function GuideOutline({
  size,
  topInset,
  isLandscape,
  hasFold,
}: GuideOutlineProps): ReactNode {
  const { colors } = useTheme();
  const bounds = {
    width: size.width - 2 * spacing.md,
    height: size.height - topInset - BUTTON_ROW_HEIGHT,
  };
  const { width, height } = fitSize(
    isLandscape ? { width: 7, height: 5 } : { width: 5, height: 7 },
    bounds,
  );
  const centerX = size.width / 2;
  const centerY = topInset + bounds.height / 2;
  const [left, right] = [centerX - width / 2, centerX + width / 2];
  const [top, bottom] = [centerY - height / 2, centerY + height / 2];
  const outlinePath = createRoundedRectPath(left, top, right, bottom);
  const foldLine = isLandscape
    ? { x1: centerX, y1: top, x2: centerX, y2: bottom }
    : { x1: left, y1: centerY, x2: right, y2: centerY };

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${size.width}V${size.height}H0Z ${outlinePath}`}
        fill={colors.background}
        fillOpacity={0.68}
        fillRule="evenodd"
      />
      <Path d={outlinePath} fill="none" stroke={colors.textPrimary} strokeWidth={2} />
      {hasFold && <Line {...foldLine} stroke={colors.textPrimary} strokeDasharray="4 4" />}
    </Svg>
  );
}
