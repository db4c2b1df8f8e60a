import Choice from '../../../components/Choice';
import Stepper from '../../../components/Stepper';
import Toggle from '../../../components/Toggle';
import { MODE_NAMES, PAIRING_NAMES } from '../../../utils/format';
import { countsOf } from '../draft';

const COUNT_LABELS = {
  pairCount: 'Pairs',
  playerCount: 'Players',
  courts: 'Courts',
  rounds: 'Rounds',
};
const HINTS = {
  simple: 'Numbers in place of names. Nothing to register.',
  detailed: 'Named players, each with a history.',
  rotating: 'A new partner every match. Players are ranked.',
  fixed: 'Every pair meets every other once. Pairs are ranked.',
};

const SettingsFields = ({ draft, problems, onEdit }) => (
  <>
    <Choice
      label="Mode"
      options={MODE_NAMES}
      hint={HINTS[draft.mode]}
      value={draft.mode}
      onChange={mode => onEdit({ mode })}
    />
    <Choice
      label="Pairing"
      options={PAIRING_NAMES}
      hint={HINTS[draft.pairing]}
      value={draft.pairing}
      onChange={pairing => onEdit({ pairing })}
    />
    {Object.entries(countsOf(draft)).map(([key, limits]) => (
      <Stepper
        key={key}
        label={COUNT_LABELS[key]}
        limits={limits}
        value={draft[key]}
        problem={problems[key]}
        onChange={value => onEdit({ [key]: value })}
      />
    ))}
    <Toggle
      label="Position split"
      hint="One back and one front on every side"
      value={draft.positionSplit}
      onChange={positionSplit => onEdit({ positionSplit })}
    />
  </>
);

export default SettingsFields;
