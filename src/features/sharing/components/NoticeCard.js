import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DoubleTapShield from '../../../components/DoubleTapShield';
import Txt from '../../../components/Txt';
import { color, layout, space } from '../../../theme/theme';
import { selectIsActive } from '../../session/sessionsSlice';
import { insistOnMine } from '../noticeActions';
import { noticeDismissed, selectNotices } from '../noticesSlice';
import { wordsFor } from '../noticeText';

const Notice = ({ notice, others }) => {
  const dispatch = useDispatch();
  const active = useSelector(state => selectIsActive(state, notice.sessionId));
  const choice = active && Boolean(notice.theirs);
  const { title, scores, lines } = wordsFor(notice);
  const answer = action => ({ kind: 'quiet', style: layout.fill, onPress: () => dispatch(action) });
  return (
    <Card role="alert" aria-live="assertive" style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
        <View style={layout.row}>
          <Txt kind="strong" tone="warn" style={layout.fill}>
            {title}
          </Txt>
          {others > 0 && <Badge text={`${others} more`} tone="warn" />}
        </View>
        {Boolean(scores) && <Txt kind="strong">{scores}</Txt>}
        <Txt tone="muted">{lines.join('\n')}</Txt>
      </ScrollView>
      <View style={layout.row}>
        <Button title={choice ? 'Keep theirs' : 'OK'} {...answer(noticeDismissed(notice.id))} />
        {choice && <Button title="Use mine" {...answer(insistOnMine(notice))} />}
      </View>
      <DoubleTapShield />
    </Card>
  );
};

/**
 * The first unanswered notice, above whatever screen is open. It is no dialog: a stray tap cannot
 * dismiss it, and it does not interrupt a score being typed.
 */
const NoticeCard = () => {
  const [notice, ...others] = useSelector(selectNotices);
  if (!notice) return null;
  return (
    <View style={styles.dock}>
      <Notice key={notice.id} notice={notice} others={others.length} />
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { ...layout.column, maxHeight: '40%', padding: space.sm },
  card: { flexShrink: 1, borderColor: color.warn },
  words: { gap: space.xs },
});

export default NoticeCard;
