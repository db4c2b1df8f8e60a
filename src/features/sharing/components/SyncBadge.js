import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import { selectIsPending } from '../sharingSlice';

const SyncBadge = ({ sessionId }) => {
  const pending = useSelector(state => selectIsPending(state, sessionId));
  return pending ? <Badge text="Pending sync" tone="warn" /> : null;
};

export default SyncBadge;
