import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Tap from '../../../components/Tap';
import Txt from '../../../components/Txt';
import { color, layout, space, textScale } from '../../../theme/theme';
import { figuresOf } from '../wording';
import RankMark from './RankMark';

const HEADINGS = { wins: 'W-L', winRate: 'Win%', pointDiff: '+/−' };
const FIGURE_WIDTH = 9;

/** The columns of figures, each as wide as its longest. The one in `order` stands out. */
export const useColumns = (rows, order) => {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const lines = [HEADINGS, ...rows.map(figuresOf)];
    return Object.keys(HEADINGS).map(field => {
      const longest = Math.max(...lines.map(line => line[field].length));
      const width = longest * FIGURE_WIDTH * Math.min(fontScale, textScale.bar);
      return { field, leads: field === order, style: { minWidth: width, textAlign: 'right' } };
    });
  }, [rows, order, fontScale]);
};

const cellsOf = (columns, texts, { kind, tone }) =>
  columns.map(({ field, leads, style }) => (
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
  return (
    <Line
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={spoken.join(', ')}
      onPress={onPress && (() => onPress(row.id))}
      style={styles.row}
    >
      <RankMark row={row} />
      <View style={layout.fill}>
        <Txt kind={onPress ? 'strong' : 'label'} maxFontSizeMultiplier={textScale.bar}>
          {row.label}
        </Txt>
        {Boolean(row.note) && (
          <Txt kind="caption" tone="muted" maxFontSizeMultiplier={textScale.bar}>
            {row.note}
          </Txt>
        )}
      </View>
      {cellsOf(columns, figures, { kind: 'label', tone: 'text' })}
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
