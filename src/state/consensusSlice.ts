import { createSlice } from '@reduxjs/toolkit';

export const consensusSlice = createSlice({ name: 'consensus', initialState: {}, reducers: {} });
