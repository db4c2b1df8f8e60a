// Fills the book: again and again, it takes the design that removes the most regret for its bytes.
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { writeEntry } from '../../src/domain/schedule/rotating/book.js';

/** An entry's key, quotes and indentation in the file. */
const ENTRY_BYTES = 19;

/** Stores each chosen design only as far as the most rounds that it serves. */
function entryFor(choices) {
  const trimmed = new Map(
    choices.map((design, last) => [design, design?.lineUps.slice(0, last + 1)]),
  );
  return choices.some(Boolean) ? writeEntry(choices.map(design => trimmed.get(design))) : '';
}

/** The best next addition to a size's page: a design, to serve up to some number of rounds. */
function bestOffer({ size, designs, regrets, choices, entry }) {
  const offers = designs.flatMap(design => {
    const stored = choices.lastIndexOf(design);
    let gain = 0;
    return design.regrets.map((regret, last) => {
      gain += Math.max(0, regrets[last] - regret);
      const bytes = 4 * size.courts * (last - stored) + (entry ? 0 : ENTRY_BYTES + choices.length);
      return { design, last, worth: gain / Math.max(1, bytes) };
    });
  });
  return maxBy(offers, 'worth');
}

function accept(page) {
  const { design, last } = page.offer;
  design.regrets.slice(0, last + 1).forEach((regret, at) => {
    if (regret < page.regrets[at]) [page.regrets[at], page.choices[at]] = [regret, design];
  });
  // Where it only draws level, it still takes over, which may free a shorter design's bytes.
  design.regrets.slice(0, page.choices.lastIndexOf(design)).forEach((regret, at) => {
    if (regret === page.regrets[at]) page.choices[at] = design;
  });
  page.entry = entryFor(page.choices);
  page.offer = bestOffer(page);
}

/** For each size, its `entry`, which may be empty, and the `regrets` that remain. */
export function selectDesigns(candidates, mostBytes) {
  const pages = candidates.map(found => {
    const page = { ...found, choices: found.regrets.map(() => null), entry: '' };
    return { ...page, offer: bestOffer(page) };
  });
  const bytes = () => sumBy(pages, ({ entry }) => (entry ? ENTRY_BYTES + entry.length : 0));
  while (bytes() < mostBytes) {
    const page = maxBy(pages, 'offer.worth');
    if (page.offer.worth === 0) break;
    accept(page);
  }
  return pages;
}
