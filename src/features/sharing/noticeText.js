import { formatScore, formatSide } from '../../utils/format';

const NEW_ID =
  'The server no longer knew this phone, so the session is shared again with its results. ' +
  'Ask everyone to join with the new ID.';

const resultText = ({ scoreA, scoreB }) =>
  scoreA === null ? 'no result' : formatScore(scoreA, scoreB);

/** A notice as `{title, scores, lines}`. */
export const wordsFor = ({ code, error, sessionName, sides, mine, theirs }) => {
  if (!mine) {
    if (code === 'deleted') return { title: error, lines: [sessionName] };
    if (code === 'newId') return { title: 'Session has a new ID', lines: [sessionName, NEW_ID] };
    return { title: 'Your change was not made', lines: [error, sessionName] };
  }
  const match = [sides.map(formatSide).join(' vs '), sessionName];
  const yours = `Yours: ${resultText(mine)}`;
  return theirs
    ? { title: error, scores: `${yours} · Theirs: ${resultText(theirs)}`, lines: match }
    : { title: 'Your score was not counted', scores: yours, lines: [error, ...match] };
};
