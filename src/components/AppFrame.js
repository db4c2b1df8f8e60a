import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { setAsideSeen } from '../store/storageSlice';
import { color, layout } from '../theme/theme';
import { counted } from '../utils/format';
import Banner from './Banner';
import Button from './Button';
import EmptyState from './EmptyState';
import IconButton from './IconButton';

/** Keeps the app inside the safe area, waits for the device's data, and reports trouble with it. */
const AppFrame = ({ sample, onRetry, children }) => {
  const dispatch = useDispatch();
  const { status, saving, setAside } = useSelector(state => state.storage);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} role="main" style={styles.frame}>
      <View style={layout.column}>
        {sample && <Banner icon="flask-outline" text="Sample data, kept apart from your own" />}
        {!saving && (
          <Banner
            icon="content-save-alert-outline"
            tone="bad"
            text="This phone is not saving. Keep the app open and free some storage; it keeps trying."
          />
        )}
        {setAside > 0 && (
          <Banner
            icon="alert-outline"
            text={`${counted(setAside, 'saved item')} could not be read. Set aside, not erased.`}
          >
            <IconButton icon="close" label="Dismiss" onPress={() => dispatch(setAsideSeen())} />
          </Banner>
        )}
      </View>
      {status === 'open' && children}
      {status === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          title="This phone’s storage did not open"
          line="Your sessions and history have not been changed."
        >
          <Button title="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: color.page } });

export default AppFrame;
