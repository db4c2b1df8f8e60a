import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/**
 * The app has one sheet, one dialog and one toast, which any code may open. A sheet that opens
 * takes the place of the one before, so there are never two for iOS to present at once.
 */
let state = { sheet: null, sheetKey: 0, sheetOpen: false, dialog: null, toast: null };
let sheetEdited = false;
const listeners = new Set();

const update = fields => {
  state = { ...state, ...fields };
  listeners.forEach(listener => listener());
};

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useOverlays = () => useSyncExternalStore(subscribe, () => state);

/** `sheet` is an element that renders a `Sheet`. Its props are fixed: it reads the rest itself. */
export const openSheet = sheet =>
  update({ sheet, sheetKey: state.sheetKey + 1, sheetOpen: true, toast: null });

export const closeSheet = () => {
  Keyboard.dismiss();
  update({ sheetOpen: false });
};

export const showToast = toast => update({ toast });

/**
 * Resolves to whether the user chose `action`. Takes `{title, message, action, cancel, danger}`;
 * with no `action` it only informs.
 */
export const ask = dialog =>
  new Promise(resolve => {
    const answer = agreed => {
      update({ dialog: null });
      resolve(agreed);
    };
    Keyboard.dismiss();
    state.dialog?.answer(false);
    update({ dialog: { ...dialog, answer } });
  });

export const setSheetEdited = edited => {
  sheetEdited = edited;
};

const DISCARD = { title: 'Discard what you typed?', action: 'Discard', cancel: 'Keep editing' };

export const dismissSheet = async () => {
  if (state.sheetOpen && (!sheetEdited || (await ask({ ...DISCARD, danger: true })))) closeSheet();
};
