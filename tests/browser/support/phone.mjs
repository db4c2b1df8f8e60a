import { expect } from '@playwright/test';

const MATCH = /^Round \d+, court \d+:/;

/** One device, worked as a person would: by what the screen says. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  find = (role, name) => this.page.getByRole(role, { name, exact: true });
  button = name => this.find('button', name);
  field = name => this.find('textbox', name);
  text = text => this.page.getByText(text).filter({ visible: true });
  tap = name => this.button(name).click();
  tab = name => this.find('tab', name).click();
  choose = name => this.find('radio', name).click();
  check = name => this.find('checkbox', name).click();
  toggle = name => this.find('switch', name).click();
  sees = text => expect(this.text(text).first()).toBeVisible();

  match = (round, court) => this.button(new RegExp(`^Round ${round}, court ${court}:`));

  /** Closes the app as quickly as a person could, and opens it again. */
  async restart() {
    await this.page.waitForTimeout(300);
    await this.page.reload();
  }

  async addPlayers(names) {
    await this.tab('Players');
    await this.pasteNames(names.join('\n'));
    await this.tab('Home');
  }

  async pasteNames(text) {
    await this.tap('Paste a list');
    await this.field('Names').fill(text);
    await this.tap(/^Add \d+ player/);
  }

  /** Fills in New session. `names` makes it detailed: a list from the roster, or "all". */
  async fillForm({ name, names, fixed, split, ...counts }) {
    await this.tap('New session');
    if (name) await this.field('Name (optional)').fill(name);
    await this.choose(names ? 'Detailed' : 'Simple');
    await this.choose(fixed || counts.pairs ? 'Fixed pairs' : 'Rotating partners');
    if (split) await this.toggle('Position split');
    if (names === 'all') await this.tap('Select all');
    else for (const player of names ?? []) await this.check(player);
    for (const [count, value] of Object.entries(counts)) {
      await this.field(new RegExp(`^${count}$`, 'i')).fill(String(value));
    }
  }

  async generateAndStart() {
    await this.tap('Generate');
    await this.tap('Start');
    await expect(this.find('tab', 'Schedule')).toBeVisible();
  }

  async startSession(form) {
    await this.fillForm(form);
    if (form.fixed) await this.tap('Auto pair');
    await this.generateAndStart();
  }

  async typeScores(...scores) {
    for (const [index, score] of scores.entries()) {
      await this.field(/^Score for/)
        .nth(index)
        .fill(String(score));
    }
  }

  async score(match, scoreA, scoreB) {
    await match.click();
    await this.typeScores(scoreA, scoreB);
    await this.tap('Save');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async manage(item) {
    await this.tap('Manage session');
    await this.tap(item);
  }

  async finish() {
    await this.manage('Finish session');
    await this.tap('Finish');
    await this.sees('finished and read-only');
  }

  /** The spoken label of every row that begins like `pattern`, scrolling the list to find them. */
  async rows(pattern) {
    const row = this.button(pattern).or(this.find('group', pattern)).first();
    return row.evaluate(async (first, wanted) => {
      let list = first;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const seen = new Set();
      const isBlank = cell => {
        const [own, view] = [cell, list].map(element => element.getBoundingClientRect());
        return !cell.firstChild && own.height > 0 && own.top < view.bottom && own.bottom > view.top;
      };
      const settle = async () => {
        do await new Promise(resolve => setTimeout(resolve, 70));
        while ([...list.firstChild.children].some(isBlank));
      };
      list.scrollTop = 0;
      for (let atEnd = 0; atEnd < 4;) {
        await settle();
        for (const { ariaLabel } of list.querySelectorAll('[aria-label]')) {
          if (wanted.test(ariaLabel)) seen.add(ariaLabel);
        }
        const from = list.scrollTop;
        list.scrollTop += list.clientHeight;
        atEnd = list.scrollTop === from ? atEnd + 1 : 0;
      }
      list.scrollTop = 0;
      await settle();
      return [...seen];
    }, pattern);
  }

  /** The matches on the screen's list, as `{round, court, sides, score}` with names. */
  async schedule() {
    return (await this.rows(MATCH)).map(label => {
      const [, round, court, ...sides] = label.match(/^Round (\d+), court (\d+): (.+) vs ([^,]+)/);
      return {
        round: Number(round),
        court: Number(court),
        sides: sides.map(side => side.split(' & ')),
        score: label.match(/\d+–\d+/)?.[0],
      };
    });
  }

  async ranking() {
    await this.tab('Ranking');
    return this.rows(/^Rank \d/);
  }
}
