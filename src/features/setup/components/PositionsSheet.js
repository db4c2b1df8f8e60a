import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { POSITION_NAMES } from '../../../utils/format';
import { selectDraft } from '../draft';
import { draftEdited } from '../setupSlice';
import HeadCount from './HeadCount';

const PositionsSheet = () => {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const place = (id, position) =>
    dispatch(draftEdited({ positions: { ...draft.positions, [id]: position } }));
  return (
    <Sheet
      title="Positions"
      footer={
        <>
          <HeadCount draft={draft} />
          <Button title="Done" onPress={closeSheet} />
        </>
      }
    >
      <Txt tone="muted">For this session only. The roster keeps their usual positions.</Txt>
      {draft.players.map(({ id, name, position }) => (
        <Choice
          key={id}
          label={name}
          options={POSITION_NAMES}
          value={position}
          onChange={chosen => place(id, chosen)}
        />
      ))}
    </Sheet>
  );
};

export default PositionsSheet;
