import { createSlice } from '@reduxjs/toolkit';

/** `revision` increases with each committed change, which makes mounted queries run again. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: { revision: 0 },
  reducers: {
    storageChanged(state) {
      state.revision += 1;
    },
  },
  selectors: { selectStorageRevision: state => state.revision },
});

export const { storageChanged } = storageSlice.actions;
export const { selectStorageRevision } = storageSlice.selectors;
