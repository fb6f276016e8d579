import { screen } from 'expo-router/testing-library';

import { renderApp, tap } from '../testing/renderApp';

test('a phone build without a server says so, and offers no retry', async () => {
  await renderApp();
  await tap('onboarding-next', 'onboarding-next', 'tab-community');
  expect(await screen.findByTestId('failure-noServer')).toBeVisible();
  expect(screen.queryByTestId('retry')).toBeNull();
});
