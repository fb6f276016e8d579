import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { fileOf, sampleBackup } from '@tea/core/backup/testing/sampleBackup';
import { renderApp, tap } from '../testing/renderApp';

test('another icon needs premium, and one that the phone refuses is not kept', async () => {
  await renderApp('/app-icon');
  await tap('icon-night');
  await screen.findByTestId('plan-trial');
  expect(setAlternateAppIcon).not.toHaveBeenCalled();

  await tap('purchase', 'icon-night');
  await waitFor(() => expect(setAlternateAppIcon).toHaveBeenCalledWith('Night'));

  setAlternateAppIcon.mockRejectedValueOnce(new Error('refused'));
  await tap('icon-default');
  await screen.findByText('ما رمنا نغيّر الأيقونة.');
  expect(setAlternateAppIcon).toHaveBeenLastCalledWith(null);
  expect(screen.getByTestId('icon-night')).toBeChecked();
});

test('a backup comes in from the document picker and goes out by the share sheet', async () => {
  const { exportedAt, ...contents } = sampleBackup();
  const picked = new File(Paths.cache, 'picked.json');
  picked.write(fileOf(sampleBackup()));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri }] });

  await renderApp('/backup');
  await tap('import-backup', 'confirm');
  await screen.findByTestId('backup-imported');
  await tap('export-backup');
  await screen.findByTestId('backup-exported');
  expect(JSON.parse(await new File(shareAsync.mock.lastCall[0]).text())).toMatchObject(contents);
});
