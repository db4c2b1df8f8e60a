import { createSlice } from '@reduxjs/toolkit';

export const SHARING_KEPT = ['uid'];

const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { uid: null },
  reducers: {
    signedIn(state, { payload: uid }) {
      state.uid = uid;
    },
  },
});

export const { signedIn } = sharingSlice.actions;
export default sharingSlice.reducer;
