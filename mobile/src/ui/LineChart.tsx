import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { FONTS, TYPE_SCALE, usePalette } from '@/theme';

import { gridValues, scaleOf } from './chartScale';
import { Text } from './Text';

export interface Series {
  name: string;
  /** In order of `x`. */
  points: readonly { x: number; y: number }[];
}

interface Props {
  /** A screen reader says this, and then every point. */
  label: string;
  /** Up to four. */
  series: readonly Series[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** For a value that holds until the next one, such as an asking price. */
  isStepped?: boolean;
}

// Lines differ by their dashes too, for those who cannot tell the colours apart.
const STROKES = [
  { colour: 'action-ink', dashes: undefined },
  { colour: 'brand-ink', dashes: '8 5' },
  { colour: 'good-ink', dashes: '1 5' },
  { colour: 'caution-ink', dashes: '10 5 1 5' },
] as const;

const HEIGHT = 180;
const INSET = 10;
const X_LABELS_HEIGHT = 24;
const DIGIT_WIDTH = 6.6;

function Stroke({ path, index }: { path: string; index: number }): ReactElement {
  const { colour, dashes } = STROKES[index] ?? STROKES[0];
  return (
    <Path
      d={path}
      fill="none"
      stroke={usePalette()[colour]}
      strokeWidth={2.5}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Plot({
  series,
  formatX,
  formatY,
  isStepped,
  width,
}: Omit<Props, 'label'> & { width: number }): ReactElement {
  const palette = usePalette();
  const points = series.flatMap((each) => each.points);
  const xs = points.map(({ x }) => x);
  const grid = gridValues(points.map(({ y }) => y));
  const left = Math.max(...grid.map((y) => formatY(y).length)) * DIGIT_WIDTH + INSET;
  const toX = scaleOf(xs, left + INSET, width - INSET);
  const toY = scaleOf(grid, HEIGHT - X_LABELS_HEIGHT - INSET, INSET);
  const [firstX, lastX] = [formatX(Math.min(...xs)), formatX(Math.max(...xs))];
  const lettering = {
    fill: palette['ink-faint'],
    fontFamily: FONTS.regular,
    fontSize: TYPE_SCALE.micro.size,
  };
  const pathOf = (line: Series['points']): string =>
    line
      .map(({ x, y }, index) => {
        if (index === 0) return `M${toX(x)} ${toY(y)}`;
        return isStepped ? `H${toX(x)}V${toY(y)}` : `L${toX(x)} ${toY(y)}`;
      })
      .join('');

  return (
    <Svg width={width} height={HEIGHT}>
      {grid.map((y) => (
        <Fragment key={y}>
          <Line x1={left} x2={width} y1={toY(y)} y2={toY(y)} stroke={palette.line} />
          <SvgText x={left - 6} y={toY(y) + 4} textAnchor="end" {...lettering}>
            {formatY(y)}
          </SvgText>
        </Fragment>
      ))}
      <SvgText x={left} y={HEIGHT - 6} {...lettering}>
        {firstX}
      </SvgText>
      {lastX !== firstX && (
        <SvgText x={width} y={HEIGHT - 6} textAnchor="end" {...lettering}>
          {lastX}
        </SvgText>
      )}
      {series.map(({ name, points: line }, index) => (
        <Fragment key={name}>
          <Stroke path={pathOf(line)} index={index} />
          {line.map(({ x, y }, order) => (
            <Circle
              key={order}
              testID="chart-point"
              cx={toX(x)}
              cy={toY(y)}
              r={series.length > 1 ? 3.5 : 5}
              fill={palette[(STROKES[index] ?? STROKES[0]).colour]}
              stroke={palette.surface}
              strokeWidth={1.5}
            />
          ))}
        </Fragment>
      ))}
    </Svg>
  );
}

/** Draws on a `surface`, as wide as its parent. */
export function LineChart({ label, ...plot }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const { series, formatX, formatY } = plot;
  const spoken = series.map(
    ({ name, points }) =>
      `${name}: ${points.map(({ x, y }) => `${formatX(x)} ${formatY(y)}`).join('; ')}`,
  );
  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={[label, ...spoken].join('. ')}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && series.some(({ points }) => points.length > 0) && (
          <Plot {...plot} width={width} />
        )}
      </View>
      {series.length > 1 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
          {series.map(({ name }, index) => (
            <View key={name} className="flex-row items-center gap-2">
              <Svg width={28} height={8}>
                <Stroke path="M2 4H26" index={index} />
              </Svg>
              <Text variant="small" colour="ink-soft">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
