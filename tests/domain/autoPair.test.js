import fc from 'fast-check';
import { autoPair, positionBalance, POSITIONS } from '../../src/domain';
import { always } from './support/evenings';

const playersAt = positions => positions.map((position, index) => ({ id: `p${index}`, position }));
const keyOf = couple => [...couple].sort().join();

const anyGroup = fc
  .array(fc.constantFrom(...POSITIONS), { minLength: 4, maxLength: 24 })
  .map(playersAt)
  .filter(players => players.length % 2 === 0 && !positionBalance(players).missing);

test('a group that balances is wholly paired, each back with a front', () => {
  always(anyGroup, fc.nat(), (players, seed) => {
    const couples = autoPair({ players, positionSplit: true, avoid: [], seed });
    const positionOf = id => players.find(player => player.id === id).position;
    expect(couples.flat().sort()).toEqual(players.map(player => player.id).sort());
    expect(couples.map(([back]) => positionOf(back))).not.toContain('front');
    expect(couples.map(([, front]) => positionOf(front))).not.toContain('back');
  });
});

test('no pair of last time is formed again', () => {
  always(anyGroup, fc.boolean(), fc.nat(3), fc.nat(3), (players, positionSplit, then, seed) => {
    const avoid = autoPair({ players, positionSplit, avoid: [], seed: then });
    const couples = autoPair({ players, positionSplit, avoid, seed });
    expect(new Set([...avoid, ...couples].map(keyOf)).size).toBe(players.length);
  });
});

test('those who have no possible partner are left over', () => {
  const players = playersAt(['back', 'back', 'back', 'front']);
  const couples = autoPair({ players, positionSplit: true, avoid: [], seed: 1 });
  expect(couples).toEqual([[expect.stringMatching(/p[0-2]/), 'p3']]);
});
