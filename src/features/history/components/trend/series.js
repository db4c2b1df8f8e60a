import { ROLLING_SESSIONS, rollingRates } from '../../../../domain';
import { color } from '../../../../theme/theme';
import { formatRate } from '../../../../utils/format';

// Past this many points even the five-session line is a scribble, and a longer one leads.
const CROWDED = 100;
const LONG_RUN_SESSIONS = 30;

const pen = (tone, strokeWidth, strokeOpacity = 1) => ({
  stroke: color[tone],
  strokeWidth,
  strokeOpacity,
});

/** How each line is drawn, by the number of sessions that it rolls over. The longest is boldest. */
const PENS = {
  few: { 1: pen('accent', 2.5) },
  usual: { 1: pen('accent', 1.5, 0.6), [ROLLING_SESSIONS]: pen('text', 2.5) },
  crowded: {
    1: pen('accent', 0.75, 0.15),
    [ROLLING_SESSIONS]: pen('text', 0.75, 0.55),
    [LONG_RUN_SESSIONS]: pen('good', 2.5),
  },
};
const OVERALL_PEN = { ...pen('muted', 1.5), strokeDasharray: '4 4' };

/**
 * What a chart of the last `count` points of a trend draws: the `overall` level, and `lines` from
 * back to front. The rolling lines also count the sessions before those shown.
 */
export const seriesOf = ({ points, winRate }, count) => {
  const rolling = count > CROWDED ? PENS.crowded : PENS.usual;
  const pens = points.length < ROLLING_SESSIONS ? PENS.few : rolling;
  return {
    overall: { name: `Overall ${formatRate(winRate)}`, rate: winRate, look: OVERALL_PEN },
    lines: Object.entries(pens).map(([span, look]) => ({
      name: span > 1 ? `${span}-session` : 'Session',
      rates: rollingRates(points, Number(span)).slice(-count),
      look,
    })),
  };
};
