import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../libs/theme';
import type { ChartGeometry } from './chartGeometry';

const TARGET_DASHES = [5, 4];

type ChartCanvasProps = { geometry: ChartGeometry; width: number; height: number };

export function ChartCanvas({ geometry, width, height }: ChartCanvasProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { plot, savedPoint, currentPoint, targetY } = geometry;
  const getHorizontalLine = (y: number) => ({ x1: 0, x2: plot.right, y1: y, y2: y });
  const current = { cx: currentPoint.x, cy: currentPoint.y };

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {geometry.priceTicks.map(({ price, y }) => (
        <Line key={price} {...getHorizontalLine(y)} stroke={colors.border} />
      ))}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {geometry.soldOutBands.map(band => (
        <Rect key={band.x} {...band} height={height} fill={colors.text} opacity={0.07} />
      ))}
      {targetY !== null && (
        <Line
          {...getHorizontalLine(targetY)}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray={TARGET_DASHES}
        />
      )}
      {currentPoint.x < plot.right && (
        // A single observation has no line yet; the dots show where it will run.
        <Line
          {...getHorizontalLine(currentPoint.y)}
          x1={currentPoint.x}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 7]}
        />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={geometry.lineWidth}
        strokeLinejoin="round"
      />
      {savedPoint && (
        <Circle
          cx={savedPoint.x}
          cy={savedPoint.y}
          r={4.5}
          fill={colors.background}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
      <Circle {...current} r={10} fill={colors.accent} opacity={0.22} />
      <Circle {...current} r={5.5} fill={colors.accent} />
    </Svg>
  );
}
