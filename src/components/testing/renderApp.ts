import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { databaseFile } from '@/redux/services/database/databaseFile';

/** The whole app, with its real routes, store and SQL. It runs on Jest's fake timers. */
export async function renderApp(initialUrl = '/') {
  await databaseFile.reclaim();
  await databaseFile.open();
  return renderRouter('src/app', { initialUrl });
}

export async function tap(...testIDs: string[]) {
  for (const testID of testIDs) fireEvent.press(await screen.findByTestId(testID));
}

export async function fill(fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByTestId(`${name}-input`), text);
  }
}
