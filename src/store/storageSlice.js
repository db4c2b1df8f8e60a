import { createSlice } from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  initialState: { status: 'opening', saving: true, setAside: 0 },
  reducers: {
    storageOpened(state) {
      state.status = 'open';
    },
    storageFailed(state) {
      state.status = 'failed';
    },
    savingChanged(state, { payload: works }) {
      state.saving = works;
    },
    itemsSetAside(state, { payload: count }) {
      state.setAside += count;
    },
    setAsideSeen(state) {
      state.setAside = 0;
    },
  },
});

export const { storageOpened, storageFailed, savingChanged, itemsSetAside, setAsideSeen } =
  storageSlice.actions;
export default storageSlice.reducer;
