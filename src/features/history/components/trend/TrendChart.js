import clamp from 'lodash/clamp';
import { memo, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { color, space, type } from '../../../../theme/theme';
import { formatRate } from '../../../../utils/format';
import { CHART_HEIGHT, dateTicks, plotOf } from './plot';

const LEVELS = [0, 0.25, 0.5, 0.75, 1];
// Points closer together than this get no dots.
const DOT_SPACING = 4;

const Axes = memo(({ points, plot }) => (
  <G fill={color.muted} {...type.caption}>
    <Path
      d={LEVELS.map(level => `M${plot.left} ${plot.y(level)}H${plot.right}`).join('')}
      stroke={color.well}
    />
    {LEVELS.map(level => (
      <Text key={level} x={plot.left - space.md} y={plot.y(level)} dy={space.xs} textAnchor="end">
        {formatRate(level)}
      </Text>
    ))}
    {dateTicks(points, plot).map(({ x, text, anchor }) => (
      <Text key={x} x={x} y={CHART_HEIGHT - space.xs} textAnchor={anchor}>
        {text}
      </Text>
    ))}
  </G>
));

const Glow = ({ d }) => {
  // In a browser, the charts of stacked screens share one set of ids.
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color.accent} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
};

const Lines = memo(({ series: { overall, lines }, plot }) => (
  <G fill="none" strokeLinejoin="round">
    <Glow d={plot.area(lines[0].rates)} />
    <Path d={`M${plot.left} ${plot.y(overall.rate)}H${plot.right}`} {...overall.look} />
    {plot.step >= DOT_SPACING && (
      <Path
        testID="trend-points"
        d={plot.dots(lines[0].rates)}
        stroke={color.accent}
        strokeWidth={clamp(plot.step * 0.7, DOT_SPACING, 9)}
        strokeLinecap="round"
      />
    )}
    {lines.map(({ name, rates, look }) => (
      <Path key={name} d={plot.line(rates)} strokeLinecap="round" {...look} />
    ))}
  </G>
));

/** Draws `series` over `points`. A tap or a slide anywhere chooses the nearest point. */
const TrendChart = ({ points, series, width, chosen, onChoose, label }) => {
  const plot = useMemo(() => plotOf(points.length, width), [points.length, width]);
  const choose = ({ nativeEvent }) => onChoose(plot.indexAt(nativeEvent.locationX));
  const centre = { cx: plot.x(chosen), cy: plot.y(points[chosen].winRate) };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderMove={choose}
      onResponderRelease={choose}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Axes points={points} plot={plot} />
        <Path d={`M${centre.cx} ${plot.top}V${plot.bottom}`} stroke={color.outline} />
        <Lines series={series} plot={plot} />
        <Circle {...centre} r={8} fill={color.card} stroke={color.accent} strokeWidth={2} />
        <Circle {...centre} r={4.5} fill={color.accent} />
      </Svg>
    </View>
  );
};

// Touches land on the frame itself, so that their place is measured from its edge.
const styles = StyleSheet.create({ chart: { pointerEvents: 'box-only', userSelect: 'none' } });

export default TrendChart;
