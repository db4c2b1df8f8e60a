import { ask } from '../../components/overlay/overlays';
import { progressOf } from '../../domain';
import { countedMatches } from '../../utils/format';
import { deleteSession, finishSession } from './sessionActions';

/** A thunk that asks first, and resolves to whether the user agreed. */
export const confirmed = (question, action) => async dispatch => {
  const agreed = await ask(question);
  if (agreed) dispatch(action);
  return agreed;
};

export const confirmFinish = ({ id, matches }) => {
  const { remaining } = progressOf(matches);
  const unplayed = remaining
    ? `${countedMatches(remaining)} unplayed will not count.`
    : 'Every match is played.';
  const message = `${unplayed} Finishing is permanent: nobody can change a result afterwards.`;
  return confirmed({ title: 'Finish this session?', message, action: 'Finish' }, finishSession(id));
};

export const confirmDelete = sessionId =>
  confirmed(
    {
      title: 'Delete this session?',
      message: 'Its schedule and results are removed for everyone. This cannot be undone.',
      action: 'Delete',
      danger: true,
    },
    deleteSession(sessionId),
  );
