import { clearAllListeners } from '@reduxjs/toolkit';

import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { saveDose } from '@/redux/bookThunks';
import { changeSettings } from '@/redux/settingsSlice';
import { launchTestStore } from '@/redux/testing/launchTestStore';

/** Leaves the device as a user would who has been through onboarding and saved these types. */
export async function prepareDevice({ typeNames = ['Red'], premium = false } = {}) {
  const { store, services } = await launchTestStore();
  const teas = [];
  for (const typeName of typeNames)
    teas.push((await store.dispatch(saveDose({ ...SAMPLE_RECIPE, typeName, note: '' }))).saved);
  await store.dispatch(changeSettings({ onboarded: true }));
  if (premium) await services.billing.purchase('trial');
  store.dispatch(clearAllListeners());
  return teas;
}
