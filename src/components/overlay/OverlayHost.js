import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../theme/theme';
import AppDialog from './AppDialog';
import { dismissSheet, showToast, useOverlays } from './overlays';

const SLIDE_MS = 200;
const TOAST_MS = 3000;

/** Draws the sheet, dialog and toast over the app, and hides what they cover from screen readers. */
const OverlayHost = ({ children }) => {
  const { sheet, sheetKey, sheetOpen, dialog, toast } = useOverlays();
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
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
        onBackButtonPress={dismissSheet}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.dock, { paddingTop: top + space.xl }, !sheetOpen && styles.untouchable]}
          {...coveredBy(!sheetOpen || dialog)}
        >
          <View key={sheetKey} style={styles.slot}>
            {sheet}
          </View>
        </KeyboardAvoidingView>
      </Modal>
      <View style={styles.front}>
        {dialog && <AppDialog {...dialog} />}
        {toast && (
          <Snackbar
            key={toast}
            visible
            duration={TOAST_MS}
            onDismiss={() => showToast(null)}
            wrapperStyle={styles.toastDock}
            style={styles.untouchable}
          >
            {toast}
          </Snackbar>
        )}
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
  toastDock: { bottom: 72 },
});

export default OverlayHost;
