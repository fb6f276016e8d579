import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { launched } from './events';
import type { Entitlement } from './services/billing/types';

const initialState: Entitlement = { premium: false, premiumUntil: null, trialEndsAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
  extraReducers: (builder) => builder.addCase(launched, (_, { payload }) => payload.entitlement),
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectIsPremium: (entitlement) => entitlement.premium,
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement, selectIsPremium } = entitlementSlice.selectors;
