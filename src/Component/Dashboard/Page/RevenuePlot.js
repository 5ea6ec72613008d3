import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { useColors } from '../../../Themes';

export const PLOT_HEIGHT = 140;

// Half an axis label's height, which also leaves room for the marker.
const INSET = 9;
const GRID_FRACTIONS = [0, 0.5, 1];

const getX = (index, pointCount, width) =>
  pointCount === 1
    ? width / 2
    : INSET + (index / (pointCount - 1)) * (width - 2 * INSET);

const getY = fraction => INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * INSET);

/** Returns the index of the point nearest to x. */
export const getPointIndex = (x, pointCount, width) => {
  const fraction = (x - INSET) / (width - 2 * INSET);
  return Math.round(Math.min(Math.max(fraction, 0), 1) * (pointCount - 1));
};

const RevenuePlot = ({ values, maxValue, markedIndex, width }) => {
  const colors = useColors();
  const coordinates = values.map((value, index) => ({
    x: getX(index, values.length, width),
    y: getY(value / maxValue),
  }));
  const line = `M${coordinates.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  const area = `${line} V${getY(0)} H${coordinates[0].x} Z`;
  const marker = coordinates[markedIndex];

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id="revenueFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.28} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      {GRID_FRACTIONS.map(fraction => (
        <Line
          key={fraction}
          x1={INSET}
          x2={width - INSET}
          y1={getY(fraction)}
          y2={getY(fraction)}
          stroke={colors.border}
        />
      ))}
      <Path d={area} fill="url(#revenueFill)" />
      <Path
        d={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Line
        x1={marker.x}
        x2={marker.x}
        y1={marker.y}
        y2={getY(0)}
        stroke={colors.primary}
        strokeDasharray="3 3"
      />
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={5.5}
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default RevenuePlot;
