import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Toggle from '../../../components/Toggle';
import Txt from '../../../components/Txt';
import { nameKey, parseNames } from '../../../domain';
import { layout, space } from '../../../theme/theme';
import { counted } from '../../../utils/format';
import { newPlayer, playersSaved, selectPlayersByName, selectRoster } from '../rosterSlice';

const CHIPS_SHOWN = 100;
const PROBLEMS_SHOWN = 30;

/**
 * Adds a pasted list to the roster, after showing how it was read. `onCheckIn`, if given, gets
 * everyone on the list, including those who were on the roster already.
 */
const PasteSheet = ({ onCheckIn }) => {
  const dispatch = useDispatch();
  const roster = useSelector(selectRoster);
  const byName = useSelector(selectPlayersByName);
  const [text, setText] = useState('');
  const [afresh, setAfresh] = useState([]);
  const [unwanted, setUnwanted] = useState([]);
  const existingNames = useMemo(() => roster.map(player => player.name), [roster]);
  const { names, problems } = useMemo(() => parseNames(text, existingNames), [text, existingNames]);

  const namesakeOf = name => byName.get(nameKey(name));
  const isRegular = ({ name }) => Boolean(onCheckIn) && namesakeOf(name)?.deleted === false;
  const regulars = [...new Set(problems.filter(isRegular).map(({ name }) => namesakeOf(name)))];
  const leftOut = problems.filter(problem => !isRegular(problem));
  const wanted = difference(names, unwanted);
  const total = wanted.length + regulars.length;

  const add = () => {
    const added = wanted.map(name =>
      namesakeOf(name) && !afresh.includes(name)
        ? { ...namesakeOf(name), deleted: false }
        : newPlayer(name),
    );
    dispatch(playersSaved(added));
    closeSheet();
    onCheckIn?.([...regulars, ...added]);
  };

  return (
    <Sheet
      title="Paste a list"
      edited={text !== ''}
      footer={<Button title={`Add ${counted(total, 'player')}`} disabled={!total} onPress={add} />}
    >
      <Field
        label="Names"
        placeholder="From a chat or spreadsheet: one to a line, or with commas between"
        value={text}
        onChangeText={setText}
        autoFocus
        multiline
        style={styles.text}
      />
      {names.length > 0 && <Txt tone="muted">New players. Tap one to leave it out.</Txt>}
      <View style={layout.wrap}>
        {names.slice(0, CHIPS_SHOWN).map(name => (
          <Chip
            key={name}
            text={name}
            chosen={!unwanted.includes(name)}
            onPress={() => setUnwanted(xor(unwanted, [name]))}
          />
        ))}
      </View>
      {names.length > CHIPS_SHOWN && <Txt>And {names.slice(CHIPS_SHOWN).join(', ')}</Txt>}
      {regulars.length > 0 && (
        <Txt kind="input">From the roster: {regulars.map(player => player.name).join(', ')}</Txt>
      )}
      {wanted.filter(namesakeOf).map(name => (
        <Toggle
          key={name}
          label={`Restore ${name}`}
          hint="A deleted player had this name. Off starts a new history."
          value={!afresh.includes(name)}
          onChange={() => setAfresh(xor(afresh, [name]))}
        />
      ))}
      {leftOut.slice(0, PROBLEMS_SHOWN).map(({ name, reason }, index) => (
        <Txt key={index} tone="warn">
          Left out {name}: {reason}
        </Txt>
      ))}
      {leftOut.length > PROBLEMS_SHOWN && (
        <Txt tone="warn">And {leftOut.length - PROBLEMS_SHOWN} more left out</Txt>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: { height: 120, paddingVertical: space.md, verticalAlign: 'top' },
});

export default PasteSheet;
