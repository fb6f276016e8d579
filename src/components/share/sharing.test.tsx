import Clipboard from '@react-native-clipboard/clipboard';
import { File } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import Stories from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { writeLink } from '@tea/core/link/writeLink';
import { SAMPLE_RECIPE } from '@tea/core/testing/samples';
import { saveDose } from '@/redux/bookThunks';
import { launchTestStore } from '@/redux/testing/launchTestStore';
import { fill, renderApp, tap } from '../testing/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { metaAppId: '123' } } },
}));

const APP_LINK = writeLink('teacompanion:/', SAMPLE_RECIPE);

beforeEach(() => jest.clearAllMocks());

async function openShare() {
  const { store } = await launchTestStore();
  const { saved } = await store.dispatch(saveDose(SAMPLE_RECIPE));
  await renderApp(`/share?doseId=${saved.dose.id}`);
}

function setInstagram(isInstalled) {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(isInstalled);
  Stories.isPackageInstalled.mockResolvedValue({ isInstalled });
}

test.each([APP_LINK, writeLink('https://tea.example.com', SAMPLE_RECIPE)])(
  '%s opens its preview on a fresh install',
  async (link) => {
    const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await renderApp();
    await screen.findByTestId('onboarding-next');
    await act(() => listen.mock.lastCall[1]({ url: link }));
    await fill({ water: '750' });
    await waitFor(() => expect(screen.getByTestId('tea-grams')).toHaveTextContent('7.5'));
    await tap('save-link');
    expect(await screen.findByTestId('link-saved')).toBeOnTheScreen();
  },
);

test('the dose goes to the share sheet and the clipboard with its link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShare();
  await tap('send-sheet');
  await act(async () => fireEvent.press(screen.getByTestId('copy-link')));
  await screen.findByTestId('notice');
  const message = expect.stringContaining(`\n${APP_LINK}`);
  expect(Share.share).toHaveBeenCalledWith({ message });
  expect(Clipboard.setString).toHaveBeenCalledWith(message);
});

test('a sticker goes to the share sheet, and to Instagram only where it is installed', async () => {
  captureRef.mockResolvedValue(btoa('picture'));
  await openShare();
  await tap('to-snapchat');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  expect(await new File(uri).text()).toBe('picture');

  setInstagram(false);
  await tap('to-instagram');
  expect(await screen.findByTestId('notice')).toHaveTextContent(/ما حصّلنا الإنستا/);
  expect(Stories.shareSingle).not.toHaveBeenCalled();

  setInstagram(true);
  await tap('to-instagram');
  await waitFor(() =>
    expect(Stories.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({ social: 'instagramstories', appId: '123', stickerImage: uri }),
    ),
  );
});
