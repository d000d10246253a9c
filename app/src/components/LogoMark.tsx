import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { LINE_WIDTH, useColors } from '../theme';

interface LogoMarkProps {
  /** Diameter of each circle. */
  readonly diameter: number;
  /** From 0, where the circles touch, to 1, where they coincide. */
  readonly overlap?: number;
}

/** Two circles with accent bars in their intersection. It is SVG, because a canvas per list row is costly. */
export function LogoMark({
  diameter,
  overlap = 0.52,
}: LogoMarkProps): ReactElement {
  const colors = useColors();
  const clipId = useId();

  // The origin is the centre of the intersection.
  const radius = diameter / 2;
  const centreX = radius * (1 - overlap);
  const crossingY = Math.sqrt(radius ** 2 - centreX ** 2);
  const width = 2 * (centreX + radius + LINE_WIDTH);
  const height = 2 * (radius + LINE_WIDTH);
  const arc = `A${radius} ${radius} 0 0 1 0`;
  const intersectionPath = `M0 ${-crossingY} ${arc} ${crossingY} ${arc} ${-crossingY}Z`;

  const barSpacing = Math.max(3, diameter / 35);
  const barsPerSide = Math.ceil((radius - centreX) / barSpacing);
  const barsPath = Array.from(
    { length: 2 * barsPerSide + 1 },
    (_, index) => `M${(index - barsPerSide) * barSpacing} ${-radius}V${radius}`,
  ).join('');

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={intersectionPath} />
          </ClipPath>
        </Defs>
        <Path
          d={barsPath}
          clipPath={`url(#${clipId})`}
          stroke={colors.accent}
          strokeWidth={0.4 * barSpacing}
        />
        <G fill="none" stroke={colors.foreground} strokeWidth={LINE_WIDTH}>
          <Circle cx={-centreX} r={radius} />
          <Circle cx={centreX} r={radius} />
        </G>
      </Svg>
    </View>
  );
}
