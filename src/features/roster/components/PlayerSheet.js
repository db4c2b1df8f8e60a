import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import FormField from '../../../components/FormField';
import { ask, closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import {
  cleanName,
  field,
  nameKey,
  namesByKey,
  rosterNameProblem,
  ruleFrom,
} from '../../../domain';
import { POSITION_NAMES } from '../../../utils/format';
import { relabelPlayer } from '../../session/sessionActions';
import { newPlayer, playersSaved, selectPlayersByName, selectRoster } from '../rosterSlice';

const resolverAmong = others => {
  const taken = namesByKey(others.map(other => other.name));
  const name = string().test(ruleFrom(text => rosterNameProblem(text, taken)));
  return yupResolver(object({ name, position: field.position }));
};

/** Adds a player, or edits `player`. `onSaved` is given a list of the one saved. */
const PlayerSheet = ({ player, name = '', onSaved }) => {
  const dispatch = useDispatch();
  const roster = useSelector(selectRoster);
  const byName = useSelector(selectPlayersByName);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { name: player?.name ?? name, position: player?.position ?? 'either' },
    resolver: useMemo(
      () => resolverAmong(roster.filter(other => other.id !== player?.id)),
      [roster, player],
    ),
  });
  const typed = useWatch({ control });
  const namesake = byName.get(nameKey(typed.name));
  const restorable = !player && namesake?.deleted ? namesake : null;

  const saveAs = base =>
    handleSubmit(values => {
      const keepsPosition = base?.deleted && values.position === 'either';
      const saved = {
        ...(base ?? newPlayer()),
        name: cleanName(values.name),
        position: keepsPosition ? base.position : values.position,
        deleted: false,
      };
      dispatch(playersSaved([saved]));
      dispatch(relabelPlayer(saved));
      closeSheet();
      onSaved?.([saved]);
    });

  const remove = async () => {
    const agreed = await ask({
      title: `Delete ${player.name}?`,
      message: `Their results stay in History as “(deleted) ${player.name}”.`,
      action: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    dispatch(playersSaved([{ ...player, deleted: true }]));
    closeSheet();
  };

  const footer = restorable ? (
    <>
      <Button title="Restore player" onPress={saveAs(restorable)} />
      <Button title="Add as a new player" kind="plain" onPress={saveAs(null)} />
    </>
  ) : (
    <Button title="Save" onPress={saveAs(player)} />
  );

  return (
    <Sheet title={player ? 'Edit player' : 'Add player'} edited={formState.isDirty} footer={footer}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!player}
        autoCapitalize="words"
        onSubmitEditing={restorable ? undefined : saveAs(player)}
      />
      {restorable && (
        <Banner
          icon="account-clock-outline"
          text={`${restorable.name} was deleted. Restore them to carry on their history.`}
        />
      )}
      <Choice
        label="Usual position"
        options={POSITION_NAMES}
        value={typed.position}
        onChange={position => setValue('position', position, { shouldDirty: true })}
      />
      {player && <Button title="Delete player" kind="danger" onPress={remove} />}
    </Sheet>
  );
};

export default PlayerSheet;
