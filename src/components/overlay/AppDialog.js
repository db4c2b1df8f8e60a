import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { color, radius, space } from '../../theme/theme';
import Button from '../Button';
import Txt from '../Txt';

const AppDialog = ({ title, message, action, cancel = 'Cancel', danger, answer }) => (
  <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
    <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.body}>
      <Txt kind="heading" role="heading">
        {title}
      </Txt>
      {Boolean(message) && <Txt tone="muted">{message}</Txt>}
      {Boolean(action) && (
        <Button title={action} kind={danger ? 'danger' : 'main'} onPress={() => answer(true)} />
      )}
      <Button title={action ? cancel : 'OK'} kind="plain" onPress={() => answer(false)} />
    </ScrollView>
  </Dialog>
);

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: radius.sheet,
    backgroundColor: color.sheet,
  },
  body: { gap: space.md, padding: space.xl, paddingTop: 0 },
});

export default AppDialog;
