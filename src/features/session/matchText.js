import { viewFrom } from '../../domain';
import { formatSide } from '../../utils/format';

/** Whom a player is with and against. A numbered pair has no partner to name. */
export const companyLine = (match, entrantId, namesOf) => {
  const { partnerId, opponentIds } = viewFrom(match, entrantId);
  const [, partner] = namesOf([entrantId, partnerId]);
  const opponents = formatSide(namesOf(opponentIds));
  return partner ? `With ${partner} against ${opponents}` : `Against ${opponents}`;
};
