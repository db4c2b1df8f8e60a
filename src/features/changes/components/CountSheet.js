import capitalize from 'lodash/capitalize';
import { useState } from 'react';
import Button from '../../../components/Button';
import Sheet from '../../../components/overlay/Sheet';
import Stepper from '../../../components/Stepper';
import { countProblem, LIMITS } from '../../../domain';
import { usePropose } from '../usePropose';

/** Changes the number of courts or of rounds, as `kind` says. */
const CountSheet = ({ title, session, kind }) => {
  const propose = usePropose(session.id);
  const [count, setCount] = useState(session[kind]);
  const label = capitalize(kind);
  const problem = countProblem(count, LIMITS[kind]);
  const footer = (
    <Button
      title="Preview"
      disabled={Boolean(problem) || count === session[kind]}
      onPress={() =>
        propose({ kind, [kind]: count }, `${label}: from ${session[kind]} to ${count}`)
      }
    />
  );
  return (
    <Sheet title={title} footer={footer}>
      <Stepper
        label={label}
        limits={LIMITS[kind]}
        value={count}
        problem={problem}
        onChange={setCount}
      />
    </Sheet>
  );
};

export default CountSheet;
