import { createSlice } from '@reduxjs/toolkit';

export const alignmentSlice = createSlice({ name: 'alignment', initialState: {}, reducers: {} });
