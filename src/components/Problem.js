import Txt from './Txt';

/** Why something was refused, read out as it appears. */
const Problem = ({ text }) =>
  text ? (
    <Txt kind="label" tone="bad" role="alert" aria-live="polite">
      {text}
    </Txt>
  ) : null;

export default Problem;
