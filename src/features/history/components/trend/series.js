import { ROLLING_SESSIONS, rollingRates } from '../../../../domain';
import { color } from '../../../../theme/theme';
import { formatRate } from '../../../../utils/format';

// Past this many points even the five-session line is a scribble, and a longer one leads.
const CROWDED = 100;
const LONG_RUN_SESSIONS = 30;

const look = (tone, strokeWidth, more) => ({ stroke: color[tone], strokeWidth, ...more });

/**
 * The lines of a chart of the last `count` points of a trend, back to front: `{name, rates, look}`.
 * The rolling lines also count the sessions before those shown.
 */
export const seriesOf = ({ points, winRate }, count) => {
  const crowded = count > CROWDED;
  const rolls = points.length >= ROLLING_SESSIONS;
  const rates = points.slice(-count).map(point => point.winRate);
  const rolling = (span, style) => ({
    name: `${span}-session`,
    rates: rollingRates(points, span).slice(-count),
    look: style,
  });
  const faded = { strokeOpacity: crowded ? 0.2 : 0.55 };
  return {
    overall: {
      name: `Overall ${formatRate(winRate)}`,
      rate: winRate,
      look: look('muted', 1.5, { strokeDasharray: '4 4' }),
    },
    lines: [
      {
        name: 'Session',
        rates,
        look: look('accent', crowded ? 0.75 : rolls ? 1.5 : 2.5, rolls && faded),
      },
      rolls &&
        rolling(
          ROLLING_SESSIONS,
          crowded ? look('text', 0.75, { strokeOpacity: 0.6 }) : look('text', 2.5),
        ),
      crowded && rolling(LONG_RUN_SESSIONS, look('good', 3)),
    ].filter(Boolean),
  };
};
