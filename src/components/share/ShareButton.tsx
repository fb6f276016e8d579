import type { Message } from '@tea/core/text/message';
import { shareText } from '@tea/core/text/messages/share';
import { useAppDispatch } from '@/hooks/store';
import { failed, informed } from '@/redux/noticeSlice';
import { Button, type ButtonProps } from '../ui/Button';

type Props<Result> = Omit<ButtonProps, 'onPress'> & {
  share: () => Promise<Result>;
  noticeFor?: (result: Result) => Message | undefined;
};

/** Hands something to the system, and says so if that fails. */
export function ShareButton<Result>({ share, noticeFor, ...button }: Props<Result>) {
  const dispatch = useAppDispatch();

  async function tryToShare() {
    try {
      const result = await share();
      const notice = noticeFor?.(result);
      if (notice) dispatch(informed(notice));
    } catch {
      dispatch(failed(shareText.failed));
    }
  }

  return <Button kind="secondary" {...button} onPress={tryToShare} />;
}
