import Clipboard from '@react-native-clipboard/clipboard';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Share from 'react-native-share';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { showToast } from '../../../components/overlay/overlays';
import Txt from '../../../components/Txt';
import { invitationTo } from '../../../domain';
import { layout, size, textScale } from '../../../theme/theme';
import { selectSession } from '../../session/sessionsSlice';
import { selectCanShare } from '../sharingSlice';
import SyncBadge from './SyncBadge';

const SessionCode = ({ name, code }) => {
  const copy = () => {
    Clipboard.setString(code);
    showToast('ID copied');
  };
  const share = () =>
    Share.open({ message: invitationTo({ name, code }), failOnCancel: false }).catch(() =>
      showToast('Sharing did not open. Copy the ID instead'),
    );
  return (
    <View style={styles.code}>
      <Txt kind="caption" tone="muted" maxFontSizeMultiplier={textScale.bar}>
        ID{' '}
        <Txt kind="heading" tone="accent" maxFontSizeMultiplier={textScale.bar}>
          {code}
        </Txt>
      </Txt>
      <IconButton icon="content-copy" label="Copy ID" onPress={copy} />
      <IconButton icon="share-variant-outline" label="Share ID" onPress={share} />
    </View>
  );
};

const SharingBar = ({ sessionId }) => {
  const canShare = useSelector(selectCanShare);
  const name = useSelector(state => selectSession(state, sessionId)?.name);
  const code = useSelector(state => selectSession(state, sessionId)?.code);
  if (!canShare) return null;
  return (
    <View style={styles.bar}>
      {code ? (
        <SessionCode name={name} code={code} />
      ) : (
        <Txt tone="muted" maxFontSizeMultiplier={textScale.bar} style={layout.fill}>
          No ID to share until it syncs
        </Txt>
      )}
      <SyncBadge sessionId={sessionId} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    ...layout.wrap,
    gap: 0,
    minHeight: size.touch,
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  code: { ...layout.row, gap: 0 },
});

export default memo(SharingBar);
