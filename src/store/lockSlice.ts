import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isAuthenticated: false },
  reducers: {
    userAuthenticated(state) {
      state.isAuthenticated = true;
    },
  },
});

export const { userAuthenticated } = lockSlice.actions;
