import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DELETED_MARK, initialOf } from '../domain';
import { color, radius } from '../theme/theme';
import Txt from './Txt';

// "P7" and "Pair 7" all begin alike, so they show their number.
const NUMBERED = /^(?:P|Pair )(\d{1,2})$/;

const Avatar = ({ name, width = 36, tone = 'accent', ringed }) => (
  <View
    aria-hidden
    style={[styles.disc, { width, height: width, borderColor: color[tone] }, ringed && styles.ring]}
  >
    <Txt kind="heading" tone={tone} allowFontScaling={false} style={{ fontSize: width * 0.42 }}>
      {NUMBERED.exec(name)?.[1] ?? initialOf(name.replace(DELETED_MARK, ''))}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: color.well,
  },
  ring: { borderWidth: 2 },
});

export default memo(Avatar);
