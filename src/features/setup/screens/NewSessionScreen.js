import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Icon from '../../../components/Icon';
import { openSheet } from '../../../components/overlay/overlays';
import Problem from '../../../components/Problem';
import Screen from '../../../components/Screen';
import { POSITION_ERROR } from '../../../domain';
import { layout, size } from '../../../theme/theme';
import { counted, PAIRING_NAMES } from '../../../utils/format';
import CheckIn from '../components/CheckIn';
import HeadCount from '../components/HeadCount';
import PairMaker from '../components/PairMaker';
import PositionsSheet from '../components/PositionsSheet';
import SettingsFields from '../components/SettingsFields';
import { fieldProblems, planMatches, selectDraft, sessionFrom } from '../draft';
import { draftEdited, lastSetupRecalled } from '../setupSlice';

const describeSetup = ({ playerIds, courts, pairing }) =>
  [counted(playerIds.length, 'player'), counted(courts, 'court'), PAIRING_NAMES[pairing]].join(
    ' · ',
  );

const NewSessionScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const last = useSelector(state => state.setup.last);
  const [busy, setBusy] = useState(false);
  const [refused, setRefused] = useState(null);
  const error = refused?.draft === draft ? refused.error : null;
  const problems = fieldProblems(draft);
  const named = draft.mode === 'detailed';
  const edit = fields => dispatch(draftEdited(fields));

  const generate = async () => {
    if (Object.values(problems).some(Boolean)) {
      setRefused({ draft, error: 'Correct the field marked in red first' });
      return;
    }
    const session = sessionFrom(draft);
    setBusy(true);
    const planned = await planMatches(session);
    setBusy(false);
    if (planned.error) setRefused({ draft, error: planned.error });
    else if (navigation.isFocused()) navigation.navigate('Preview', { session, ...planned });
  };

  const footer = (
    <>
      {named && <HeadCount draft={draft} />}
      <Problem text={error} />
      {error === POSITION_ERROR ? (
        <Button title="Fix positions" onPress={() => openSheet(<PositionsSheet />)} />
      ) : (
        <Button title="Generate" busy={busy} onPress={generate} />
      )}
    </>
  );

  return (
    <Screen title="New session" footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={size.touch}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.form}
      >
        {last && (
          <Card onPress={() => dispatch(lastSetupRecalled())} style={layout.row}>
            <Icon name="history" tone="accent" />
            <Captioned title="Same as last time" caption={describeSetup(last)} />
          </Card>
        )}
        <Field
          label="Name (optional)"
          placeholder="Today’s date"
          value={draft.name}
          problem={problems.name}
          onChangeText={name => edit({ name })}
        />
        <SettingsFields draft={draft} problems={problems} onEdit={edit} />
        {named && <CheckIn draft={draft} />}
        {named && draft.pairing === 'fixed' && <PairMaker draft={draft} onEdit={edit} />}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

export default NewSessionScreen;
