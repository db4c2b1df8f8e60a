import { format } from 'date-fns/format';

export const MODE_NAMES = { simple: 'Simple', detailed: 'Detailed' };
export const PAIRING_NAMES = { rotating: 'Rotating partners', fixed: 'Fixed pairs' };
export const POSITION_NAMES = { back: 'Back', front: 'Front', either: 'Either' };

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
export const countedMatches = count => counted(count, 'match', 'matches');

export const formatDate = time => format(time, 'EEE d MMM yyyy');
export const formatRecord = ({ wins, losses }) => `${wins}-${losses}`;
export const formatRate = rate => (rate === null ? '—' : `${Math.round(rate * 100)}%`);
export const formatDiff = diff => (diff > 0 ? `+${diff}` : String(diff));
export const formatSide = names => names.join(' & ');
export const formatKind = ({ mode, pairing }) => `${MODE_NAMES[mode]} · ${PAIRING_NAMES[pairing]}`;
export const formatScore = (own, other) => `${own}–${other}`;
export const withPosition = (name, position) =>
  position ? `${name} · ${POSITION_NAMES[position]}` : name;
export const withPresence = ({ label, presence }) =>
  presence === 'here' ? label : `${label} (${presence})`;
