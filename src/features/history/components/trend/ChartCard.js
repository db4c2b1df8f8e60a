import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Card from '../../../../components/Card';
import Choice from '../../../../components/Choice';
import Tap from '../../../../components/Tap';
import Txt from '../../../../components/Txt';
import { layout, size, space } from '../../../../theme/theme';
import { counted, formatDate, formatRate, formatRecord } from '../../../../utils/format';
import { formatPlacing } from '../../wording';
import Pager from '../Pager';
import { seriesOf } from './series';
import TrendChart from './TrendChart';

// The list's padding, and the card's padding and border.
const INSET = 2 * (space.lg + space.md + 1);
const ZOOMS = [10, 40];
const RATES_SPOKEN = 10;

/** The chart in words. The list of sessions below it has every point. */
const describe = (points, { overall, lines: [, rolling] }) => {
  const rates = points.slice(-RATES_SPOKEN).map(point => formatRate(point.winRate));
  const which = points.length > RATES_SPOKEN ? `The last ${RATES_SPOKEN}, oldest` : 'Oldest';
  const sentences = [
    `Win rate chart of ${counted(points.length, 'session')}`,
    `${which} first: ${rates.join(', ')}`,
    rolling && `${rolling.name} rate now ${formatRate(rolling.rates[points.length - 1])}`,
    overall.name,
  ];
  return sentences.filter(Boolean).join('. ');
};

const Legend = memo(({ series }) => (
  <View aria-hidden style={styles.legend}>
    {[...series.lines, series.overall].map(({ name, look }) => (
      <View key={name} style={styles.key}>
        <Svg width={space.md} height={space.xs}>
          <Path d={`M0 2H${space.md}`} {...look} strokeOpacity={1} strokeWidth={2.5} />
        </Svg>
        <Txt kind="caption" tone="muted">
          {name}
        </Txt>
      </View>
    ))}
  </View>
));

const ChosenPoint = ({ point, onPress }) => {
  const result = [formatRate(point.winRate), formatRecord(point), formatPlacing(point)];
  const session = [...new Set([point.name, formatDate(point.finishedAt)])];
  return (
    <Tap
      label={`Open ${[...session, ...result].join(', ')}`}
      onPress={() => onPress(point.sessionId)}
      style={styles.point}
    >
      <Txt kind="strong" centered>
        {result.join(' · ')}
      </Txt>
      <Txt kind="caption" tone="muted" centered>
        {session.join(' · ')}
      </Txt>
      <Txt kind="label" tone="accent" centered>
        Open session
      </Txt>
    </Tap>
  );
};

/** The chart with its legend, a choice of how far back it goes, and the chosen point's record. */
const ChartCard = ({ trend, onOpenSession }) => {
  const { width } = useWindowDimensions();
  const [zoom, setZoom] = useState('all');
  const [chosenId, setChosenId] = useState(null);
  // A zoom is offered once it would leave out a third of the points.
  const zooms = ZOOMS.filter(last => last * 1.5 <= trend.points.length);
  const count = zooms.includes(Number(zoom)) ? Number(zoom) : trend.points.length;
  const points = useMemo(() => trend.points.slice(-count), [trend, count]);
  const series = useMemo(() => seriesOf(trend, count), [trend, count]);
  const found = points.findIndex(point => point.sessionId === chosenId);
  const chosen = found < 0 ? count - 1 : found;
  const choose = index => setChosenId(points[index].sessionId);
  const options = {
    ...Object.fromEntries(zooms.map(last => [last, `Last ${last}`])),
    all: `All ${trend.points.length}`,
  };
  return (
    <Card>
      <Txt kind="strong" role="heading" aria-level={2}>
        Win rate per session
      </Txt>
      <TrendChart
        points={points}
        series={series}
        width={Math.min(width, size.content) - INSET}
        chosen={chosen}
        onChoose={choose}
        label={describe(points, series)}
      />
      <Legend series={series} />
      <Pager noun="session" index={chosen} count={count} onChange={choose}>
        <ChosenPoint point={points[chosen]} onPress={onOpenSession} />
      </Pager>
      {zooms.length > 0 && (
        <Choice bare label="Sessions shown" options={options} value={zoom} onChange={setZoom} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  legend: { ...layout.wrap, justifyContent: 'center', columnGap: space.md, rowGap: 0 },
  key: { ...layout.row, gap: space.xs },
  point: { justifyContent: 'center', paddingVertical: space.sm },
});

export default memo(ChartCard);
