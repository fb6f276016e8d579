import { router, useNavigation } from 'expo-router';

import type { BookLimit } from '@tea/core/book/freeLimits';

export type PaywallReason = BookLimit | 'lockTimer' | 'log' | 'widgets' | 'stickers' | 'icons';

/** Pushed over the current screen, so that a half-filled form survives it. */
export const openPaywall = (reason?: PaywallReason) =>
  router.push({ pathname: '/paywall', params: reason && { reason } });

export const goToBrew = () => router.dismissTo('/');

/** A screen opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** As `goBack`, but in this very tick. The router's own calls wait for a render. */
export function useGoBackNow() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : goBack());
}
