import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect } from '../../../src/api/server';
import {
  replanSession,
  saveResult,
  startSession,
} from '../../../src/features/session/sessionActions';
import { selectRecord, selectSession } from '../../../src/features/session/sessionsSlice';
import { createSync } from '../../../src/services/sync';
import { createAppStore } from '../../../src/store';
import { plannedChange, plannedSession } from '../../store/support/sessions';
import { SETTINGS } from './emulators';
import { openLine } from './line';

// Longer than Firestore's longest wait before it reconnects.
const PATIENCE_MS = 150000;
const devices = new Set();

export const until = async check => {
  const deadline = Date.now() + PATIENCE_MS;
  const late = new Error(`Never happened: ${check}`);
  while (!(await check())) {
    if (Date.now() > deadline) throw late;
    await sleep(10);
  }
};

/** The app without its screens: the real store, sync and Firebase client, on a line of its own. */
class Device {
  database = randomUUID();
  reported = [];
  calls = 0;

  /** A new connection has no stored user, as when the uid is lost. */
  connect() {
    const { emulators } = this.line;
    this.server = connect({ ...SETTINGS, ...this.options, emulators, name: randomUUID() });
    for (const name of ['createSession', 'updateSession']) {
      const call = this.server[name];
      this.server[name] = request => ++this.calls && call(request);
    }
  }

  async launch() {
    const { store, open, saved } = createAppStore(this.database);
    const report = error => this.reported.push(error);
    const sync = createSync({ store, saved, report, connect: () => this.server });
    Object.assign(this, { store, saved, sync });
    await open();
    sync.start();
  }

  async quit() {
    this.sync.stop();
    await sleep(50); // redux-persist hands over its changes on a timer.
    await this.saved();
  }

  async relaunch({ loseUid } = {}) {
    await this.quit();
    if (loseUid) {
      await this.server.close();
      this.connect();
    }
    await this.launch();
  }

  setLine(state) {
    this.line.set(state);
    if (state === 'up') this.sync.wake();
  }

  state = () => this.store.getState();
  uid = () => this.state().sharing.uid;
  record = () => selectRecord(this.state(), this.sessionId);
  session = () => selectSession(this.state(), this.sessionId);
  summary = () => this.state().history.byId[this.sessionId];
  notices = () => Object.values(this.state().notices.byId);
  match = index => this.session().matches[index];
  result = index => [this.match(index).scoreA, this.match(index).scoreB].join('-');

  /** Dispatches one of the session actions on this device's session. */
  act = (action, ...values) => this.store.dispatch(action(this.sessionId, ...values));
  score = (index, ...scores) => this.act(saveResult, this.match(index), ...scores);
  change = change => this.act(replanSession, plannedChange(this.session(), change));
  synced = () => until(() => !this.record().outbox.length);
  sees = (index, result) => until(() => this.result(index) === result);

  start(form) {
    const session = plannedSession(form);
    this.sessionId = session.id;
    this.store.dispatch(startSession(session));
  }

  async join(host) {
    const { sessionId, error } = await this.sync.join(host.session().code);
    if (error) throw new Error(error);
    this.sessionId = sessionId;
  }
}

/** `options` go to `connect`; `prepare` sees the device before it launches. */
export const newDevice = async ({ prepare, ...options } = {}) => {
  const device = Object.assign(new Device(), { options, line: await openLine(SETTINGS.emulators) });
  device.connect();
  prepare?.(device);
  await device.launch();
  devices.add(device);
  return device;
};

/** An organizer with a shared session, and the members who have joined it. */
export const newClub = async (members, form, options) => {
  const club = await Promise.all(Array.from({ length: members + 1 }, () => newDevice(options)));
  const [organizer, ...others] = club;
  organizer.start(form);
  await organizer.synced();
  for (const member of others) await member.join(organizer);
  return club;
};

/** Throws if any device met a failure that a poor line does not explain. */
export const closeDevices = async () => {
  const closing = [...devices];
  devices.clear();
  for (const device of closing) {
    device.sync.stop();
    await device.server.close();
    device.line.close();
  }
  const [unexpected] = closing.flatMap(device => device.reported);
  if (unexpected) throw unexpected;
};
