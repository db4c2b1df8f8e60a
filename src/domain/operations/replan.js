import { changeSteps } from '../changes.js';
import { isStarted } from '../matches.js';
import { newMatch, runSteps } from '../schedule/index.js';
import { scheduleProblem } from './integrity.js';
import { refuse } from './refusals.js';

/** The session under a plan. A match that keeps its place stays the same object. */
export const withPlan = (session, { slots, ...lineup }) => {
  const current = new Map(session.matches.map(match => [match.id, match]));
  const matches = slots.map(slot => {
    const planned = newMatch({ ...slot, pairing: session.pairing });
    const match = current.get(planned.id);
    return match?.round === planned.round && match.court === planned.court ? match : planned;
  });
  return { ...session, ...lineup, matches, version: session.version + 1 };
};

/**
 * Adopts the plan that the organizer previewed. If it would displace a match that has started
 * since, on another device, the same change is planned afresh around that match.
 */
export const replan = (session, { change, seed, plan }) => {
  const problem = scheduleProblem({ ...plan, pairing: session.pairing }, plan.slots);
  if (problem) return refuse('invalid', problem);
  const previewed = withPlan(session, plan);
  const kept = new Set(previewed.matches);
  if (session.matches.filter(isStarted).every(match => kept.has(match))) {
    return { session: previewed };
  }
  const fresh = runSteps(changeSteps(session, change, seed));
  return fresh.error ? refuse('invalid', fresh.error) : { session: withPlan(session, fresh.plan) };
};
