import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Txt from '../../../../components/Txt';
import { momentumOf } from '../../../../domain';
import { color, layout, space, textScale } from '../../../../theme/theme';
import { formatRate } from '../../../../utils/format';

const VERDICTS = {
  up: { title: 'Improving', icon: 'trending-up', tone: 'good', link: 'up from' },
  down: { title: 'Dipping', icon: 'trending-down', tone: 'warn', link: 'down from' },
  steady: { title: 'Holding steady', icon: 'trending-neutral', tone: 'text', link: 'and' },
};
const TOO_EARLY = {
  title: 'First session',
  icon: 'flag-outline',
  tone: 'text',
  line: 'A trend starts with the second.',
};

const verdictOn = points => {
  const momentum = momentumOf(points);
  if (!momentum) return TOO_EARLY;
  const { sessions, recent, before, direction } = momentum;
  const { link, ...verdict } = VERDICTS[direction];
  const lately = sessions > 1 ? `the last ${sessions} sessions` : 'the last session';
  return {
    ...verdict,
    line: `${formatRate(recent)} in ${lately}, ${link} ${formatRate(before)} before`,
  };
};

/** The overall win rate, and the answer to "am I getting better?". */
const Verdict = ({ trend }) => {
  const { title, icon, tone, line } = verdictOn(trend.points);
  const rate = formatRate(trend.winRate);
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`Overall win rate: ${rate}`} style={styles.overall}>
        <Txt maxFontSizeMultiplier={textScale.bar} kind="figure" tone="accent">
          {rate}
        </Txt>
        <Txt maxFontSizeMultiplier={textScale.bar} kind="caption" tone="muted">
          Overall win rate
        </Txt>
      </View>
      <View accessible style={layout.fill}>
        <View style={layout.row}>
          <Icon name={icon} tone={tone} />
          <Txt kind="strong" tone={tone} style={layout.fill}>
            {title}
          </Txt>
        </View>
        <Txt tone="muted">{line}</Txt>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...layout.row, gap: space.md },
  overall: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '50%',
    paddingRight: space.md,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: color.line,
  },
});

export default Verdict;
