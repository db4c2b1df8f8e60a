import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { ask } from '../../../components/overlay/overlays';
import { leaveSession } from '../../session/sessionActions';
import { selectIsActive } from '../../session/sessionsSlice';

const QUESTION = {
  title: 'Leave this session?',
  message: 'It leaves this phone and will not enter your History. Scores you entered still count.',
  action: 'Leave',
  danger: true,
};

const LeaveButton = ({ sessionId }) => {
  const dispatch = useDispatch();
  const active = useSelector(state => selectIsActive(state, sessionId));
  const leave = async () => {
    if (await ask(QUESTION)) dispatch(leaveSession(sessionId));
  };
  return active ? <IconButton icon="exit-to-app" label="Leave session" onPress={leave} /> : null;
};

export default LeaveButton;
