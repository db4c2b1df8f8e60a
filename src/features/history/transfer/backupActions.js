import { errorCodes, pick } from '@react-native-documents/picker';
import { ask, showToast } from '../../../components/overlay/overlays';
import { backupSizeProblem, backupSteps, mergeBackup, writeBackup } from '../../../domain';
import { counted, formatDate } from '../../../utils/format';
import { runInSlices } from '../../../utils/planning';
import { playersSaved } from '../../roster/rosterSlice';
import { selectClub } from '../historySelectors';
import { restoringChanged, summariesAdded, summarySaved } from '../historySlice';
import { fileName, shareFile } from './share';

export const backUp = () => (dispatch, getState) => {
  const now = Date.now();
  const text = writeBackup(selectClub(getState()), now);
  return shareFile(fileName('backup', now, 'json'), 'application/json', text);
};

/** Resolves to `{backup}` or `{error}`, or to neither if no file was chosen. */
const chooseBackup = () => async dispatch => {
  try {
    // Any type of file is offered: chat apps and drives often relabel a JSON file.
    const [{ uri, size }] = await pick();
    const error = backupSizeProblem(size);
    if (error) return { error };
    dispatch(restoringChanged(true));
    // iOS gives no text at all for a file that is not UTF-8.
    const text = (await (await fetch(uri)).text()) ?? '\ufffd';
    return await runInSlices(backupSteps(text));
  } catch ({ code, message }) {
    // The picker was closed, or a double tap found it already open.
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(code)) return {};
    return { error: `The file could not be read: ${message}.` };
  } finally {
    dispatch(restoringChanged(false));
  }
};

const additionsOf = ({ summaries, players }) => {
  const listed = players.filter(player => !player.deleted);
  return `${counted(summaries.length, 'session')} and ${counted(listed.length, 'player')}`;
};

const questionAbout = (backup, merge) => {
  const { length } = merge.matched;
  const lines = [
    `The backup of ${formatDate(backup.createdAt)} adds ${additionsOf(merge)}.`,
    length > 0 &&
      `${counted(length, 'player')} already on this roster will get their history back.`,
    ...merge.renamed.map(({ from, to }) => `Its ${from} is someone else, and is added as “${to}”.`),
    'Nothing on this phone is removed.',
  ];
  return {
    title: 'Restore this backup?',
    message: lines.filter(Boolean).join(' '),
    action: 'Restore',
  };
};

const NOTHING_NEW = {
  title: 'Nothing to add',
  message: 'Everything in this backup is already on this phone.',
};

const refuse = error => ask({ title: 'Not restored', message: `${error} Nothing was changed.` });

/** Lets the user choose a backup, says what it adds, and merges it in once they agree. */
export const restore =
  () =>
  async (dispatch, getState, { saved }) => {
    const { backup, error } = await dispatch(chooseBackup());
    if (!backup) return error && refuse(error);

    const plan = () => mergeBackup(selectClub(getState()), backup);
    const preview = plan();
    if (preview.error) return refuse(preview.error);
    const { players, summaries, relinked } = preview;
    if (![players, summaries, relinked].some(list => list.length)) return ask(NOTHING_NEW);
    if (!(await ask(questionAbout(backup, preview)))) return undefined;

    // Sync may have changed the roster or the history while the question stood.
    const merge = plan();
    if (merge.error) return refuse(merge.error);
    dispatch(playersSaved(merge.players));
    // Frozen, so that Immer does not walk every match.
    dispatch(summariesAdded(merge.summaries.map(Object.freeze)));
    merge.relinked.forEach(summary => dispatch(summarySaved(summary)));
    await saved();
    return showToast(`Restored ${additionsOf(merge)}`);
  };
