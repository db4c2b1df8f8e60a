import { StyleSheet } from 'react-native';
import { medalOf } from '../../../components/ranking/medals';
import Txt from '../../../components/Txt';
import { color, font, space } from '../../../theme/theme';

/** A rank, on a disc of its medal's colour. */
const RankMark = ({ row }) => {
  const medal = medalOf(row);
  return (
    <Txt
      tone={medal ? 'onAccent' : 'muted'}
      centered
      allowFontScaling={false}
      style={[styles.disc, styles[medal]]}
    >
      {row.rank ?? '–'}
    </Txt>
  );
};

const styles = StyleSheet.create({
  disc: {
    minWidth: space.xl,
    lineHeight: space.xl,
    borderRadius: space.xl / 2,
    overflow: 'hidden',
    fontFamily: font.bold,
  },
  gold: { backgroundColor: color.gold },
  silver: { backgroundColor: color.silver },
  bronze: { backgroundColor: color.bronze },
});

export default RankMark;
