import { format } from 'date-fns/format';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

export const CHART_HEIGHT = 190;

const MARGIN = { top: 12, right: 10, bottom: 26, left: 46 };
const DATE_WIDTH = 80;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Where things go on a chart of `count` evenly spaced points. A lone point is in the middle. */
export const plotOf = (count, width) => {
  const [left, right] = [MARGIN.left, width - MARGIN.right];
  const [top, bottom] = [MARGIN.top, CHART_HEIGHT - MARGIN.bottom];
  const step = (right - left) / Math.max(count - 1, 1);
  const x = index => left + step * (count > 1 ? index : 0.5);
  const y = rate => bottom - (bottom - top) * rate;
  const placesOf = rates =>
    rates.flatMap((rate, index) =>
      rate === null ? [] : `${x(index).toFixed(1)} ${y(rate).toFixed(1)}`,
    );
  return {
    ...{ left, right, top, bottom, step, x, y },
    indexAt: offset => clamp(Math.round((offset - left) / step), 0, count - 1),
    area: rates => `M${x(0)} ${bottom}L${placesOf(rates).join('L')}V${bottom}Z`,
    // With round caps, a stroke of no length is a dot.
    line: rates => `M${placesOf(rates).join('L')}h0`,
    dots: rates => `M${placesOf(rates).join('h0M')}h0`,
  };
};

/** As many dates as fit under the chart, always the first and the last: `{x, text, anchor}`. */
export const dateTicks = (points, plot) => {
  const last = points.length - 1;
  const gaps = Math.floor(last / Math.ceil(DATE_WIDTH / plot.step));
  const pattern = points[last].finishedAt - points[0].finishedAt > YEAR_MS ? 'MMM ’yy' : 'd MMM';
  const anchors = last ? { 0: 'start', [last]: 'end' } : {};
  return range(gaps + 1).map(tick => {
    const index = gaps && Math.round((last * tick) / gaps);
    const text = format(points[index].finishedAt, pattern);
    return { x: plot.x(index), text, anchor: anchors[index] ?? 'middle' };
  });
};
