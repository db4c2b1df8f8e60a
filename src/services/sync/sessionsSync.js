import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { isActive } from '../../features/session/sessionView';
import { observe } from '../../store/observe';
import { linkSession } from './sessionLink';

// A backlog of past evenings must not crowd out tonight's scores.
const ENDED_AT_ONCE = 2;

const hostOf = ({ organizer, session }) => (organizer ? null : session.ownerUid);

/** Keeps a link for each session that is active or has something to send. */
export const syncSessions = context => {
  const links = new Map();
  let linked = {};

  const relink = byId => {
    const [active, ended] = partition(Object.values(byId), isActive);
    const unsent = sortBy(
      ended.filter(record => record.outbox.length),
      'outbox[0].at',
    );
    const wanted = keyBy([...active, ...unsent.slice(-ENDED_AT_ONCE)], 'id');
    for (const [id, link] of links) {
      if (wanted[id] && hostOf(wanted[id]) === hostOf(linked[id])) continue;
      link.stop();
      links.delete(id);
    }
    for (const { id, outbox } of Object.values(wanted)) {
      if (links.has(id) && outbox === linked[id].outbox) continue;
      if (!links.has(id)) links.set(id, linkSession(context, id));
      links.get(id).run();
    }
    linked = wanted;
  };

  const unobserve = observe(context.store, state => state.sessions.byId, relink);
  return {
    run: () => links.forEach(link => link.run()),
    stop() {
      unobserve();
      relink({});
    },
  };
};
