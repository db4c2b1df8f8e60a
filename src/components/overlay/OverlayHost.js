import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../theme/theme';
import AppDialog from './AppDialog';
import { dismissSheet, useOverlays } from './overlays';
import Toast from './Toast';

const SLIDE_MS = 200;

// Android asks the newest listener first. The modal's own is older than the navigator's.
const useBackButton = sheetOpen =>
  useEffect(() => {
    if (!sheetOpen) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });
    return () => listener.remove();
  }, [sheetOpen]);

/** Draws the sheet, dialog and toast over the app, and hides what they cover from screen readers. */
const OverlayHost = ({ children }) => {
  const { sheet, sheetKey, sheetOpen, dialog, toast } = useOverlays();
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  useBackButton(sheetOpen);
  const coveredBy = cover => ({ 'aria-hidden': Boolean(cover), inert: Boolean(cover) });
  return (
    <>
      <View style={layout.fill} collapsable={false} {...coveredBy(sheetOpen || dialog)}>
        {children}
      </View>
      <Modal
        isVisible={sheetOpen}
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height}
        animationInTiming={SLIDE_MS}
        animationOutTiming={SLIDE_MS}
        backdropTransitionInTiming={SLIDE_MS}
        backdropTransitionOutTiming={SLIDE_MS}
        onBackdropPress={dismissSheet}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.dock, { paddingTop: top + space.sm }, !sheetOpen && styles.untouchable]}
          {...coveredBy(!sheetOpen || dialog)}
        >
          <View key={sheetKey} style={styles.slot}>
            {sheet}
          </View>
        </KeyboardAvoidingView>
      </Modal>
      <View style={styles.front}>
        {dialog && <AppDialog {...dialog} />}
        <Toast news={toast} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  slot: { flexShrink: 1, pointerEvents: 'box-none' },
  front: { position: 'absolute', inset: 0, zIndex: 3, pointerEvents: 'box-none' },
});

export default OverlayHost;
