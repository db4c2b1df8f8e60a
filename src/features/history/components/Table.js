import sumBy from 'lodash/sumBy';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Tap from '../../../components/Tap';
import Txt from '../../../components/Txt';
import { color, layout, space, textScale } from '../../../theme/theme';
import { figuresOf } from '../wording';
import RankMark from './RankMark';

const HEADINGS = { wins: 'W-L', winRate: 'Win%', pointDiff: '+/−' };
const FIGURE_WIDTH = 8;
const LEAST_NAME_WIDTH = 112;
// The screen's margins, the rank, and the gaps between the five cells.
const SPACING = 2 * space.lg + space.xl + 4 * space.sm;

/**
 * The columns of `figures`, each as wide as its longest; the one in `order` stands out. Where they
 * leave a name too little room, rows are `stacked`: the name has a line of its own.
 */
export const useColumns = (rows, order) => {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(fontScale, textScale.bar);
    const lines = [HEADINGS, ...rows.map(figuresOf)];
    const figures = Object.keys(HEADINGS).map(field => {
      const minWidth = Math.max(...lines.map(line => line[field].length)) * FIGURE_WIDTH * scale;
      return { field, leads: field === order, style: { minWidth, textAlign: 'right' } };
    });
    const room = width - SPACING - sumBy(figures, 'style.minWidth');
    return { figures, stacked: room < LEAST_NAME_WIDTH * scale };
  }, [rows, order, width, fontScale]);
};

const cellsOf = (columns, texts, { kind, tone }) =>
  columns.figures.map(({ field, leads, style }) => (
    <Txt
      key={field}
      kind={kind}
      tone={leads ? 'accent' : tone}
      maxFontSizeMultiplier={textScale.bar}
      style={style}
    >
      {texts[field]}
    </Txt>
  ));

/** Each row says its own figures aloud, so the headings are for the eye alone. */
export const TableHead = ({ columns }) => (
  <View aria-hidden style={styles.head}>
    {cellsOf(columns, HEADINGS, { kind: 'caption', tone: 'muted' })}
  </View>
);

/** `row` is a ranking row with an `id`, a `label` and perhaps a `note`. `onPress` gets the id. */
export const TableRow = memo(({ row, columns, onPress }) => {
  const figures = figuresOf(row);
  const place = row.rank ? `Rank ${row.rank}` : 'Unranked';
  const spoken = [place, row.label, ...Object.values(figures), row.note].filter(Boolean);
  const Line = onPress ? Tap : View;
  const name = (
    <Txt kind={onPress ? 'strong' : 'label'} maxFontSizeMultiplier={textScale.bar}>
      {row.label}
    </Txt>
  );
  const cells = (
    <>
      <View style={layout.fill}>
        {!columns.stacked && name}
        {Boolean(row.note) && (
          <Txt kind="caption" tone="muted" maxFontSizeMultiplier={textScale.bar}>
            {row.note}
          </Txt>
        )}
      </View>
      {cellsOf(columns, figures, { kind: 'label', tone: 'text' })}
    </>
  );
  return (
    <Line
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={spoken.join(', ')}
      onPress={onPress && (() => onPress(row.id))}
      style={styles.row}
    >
      <RankMark row={row} />
      {columns.stacked ? (
        <View style={layout.fill}>
          {name}
          <View style={layout.row}>{cells}</View>
        </View>
      ) : (
        cells
      )}
    </Line>
  );
});

const styles = StyleSheet.create({
  head: { ...layout.row, justifyContent: 'flex-end', paddingVertical: space.xs },
  row: {
    ...layout.row,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.line,
  },
});
