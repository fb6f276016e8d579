import { screen, waitFor } from 'expo-router/testing-library';

import { fill, renderApp, tap } from '../testing/renderApp';

test('acceptance 1: 750 ml of a 10 and 40 g/L dose is 7.5 g of tea and 30 g of sugar', async () => {
  await renderApp();
  await tap('onboarding-next', 'onboarding-next', 'add-first-tea');
  await fill({ brand: 'Sample Tea', type: 'Red', tea: '10', sugar: '40' });
  await tap('save-dose');
  await fill({ water: '٧٥٠' });

  await waitFor(() => expect(screen.getByTestId('tea-grams')).toHaveTextContent('7.5'));
  expect(screen.getByTestId('sugar-grams')).toHaveTextContent('30');
});
