import { useContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Problem from '../../../components/Problem';
import Screen from '../../../components/Screen';
import Txt from '../../../components/Txt';
import { CODE_LENGTH } from '../../../domain';
import { OFFLINE } from '../../../services/sync';
import { layout } from '../../../theme/theme';
import { selectSession } from '../../session/sessionsSlice';
import CodeField from '../components/CodeField';
import SyncContext from '../SyncContext';

const JoinForm = ({ sync, navigation }) => {
  const store = useStore();
  const [code, setCode] = useState('');
  const [{ busy, error }, setStatus] = useState({});
  const latest = useRef(null);

  const join = async wanted => {
    const attempt = wanted.length === CODE_LENGTH ? sync.join(wanted) : null;
    latest.current = attempt;
    setCode(wanted);
    setStatus({ busy: Boolean(attempt) });
    const outcome = await attempt;
    if (!outcome || latest.current !== attempt || !navigation.isFocused()) return;
    setStatus(outcome);
    if (outcome.error) return;
    const { sessionId } = outcome;
    // A session that we ran and finished on another day is only in History.
    const screen = selectSession(store.getState(), sessionId) ? 'Session' : 'PastSession';
    navigation.replace(screen, { sessionId });
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.form}>
      <Txt tone="muted">Enter the six-character ID from the top of the organizer’s session.</Txt>
      <CodeField code={code} onChange={join} onSubmit={() => join(code)} />
      <Problem text={error} />
      <Button
        title="Join"
        busy={busy}
        disabled={code.length < CODE_LENGTH}
        onPress={() => join(code)}
      />
    </ScrollView>
  );
};

const JoinScreen = ({ navigation }) => {
  const sync = useContext(SyncContext);
  return (
    <Screen title="Join with ID">
      {sync ? (
        <JoinForm sync={sync} navigation={navigation} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={OFFLINE.error}
          line="The app is running without a server. You can still run a session on this phone."
        />
      )}
    </Screen>
  );
};

export default JoinScreen;
