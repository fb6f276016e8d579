import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import type { Target } from '@tea/core/model/review';
import { isolate } from '@tea/core/text/direction';
import { reportText } from '@tea/core/text/messages/reports';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { useBlockMutation, useReportMutation } from '@/redux/moderationApi';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { Menu } from '../common/Menu';
import { IconButton } from '../ui/IconButton';
import { ReasonDialog } from './ReasonDialog';
import { ServerConfirm } from './ServerConfirm';

const ICONS = { reportContent: Flag, reportAuthor: UserX, blockAuthor: Ban };

type Action = keyof typeof ICONS;

type Props = { target: Target; name: string; authorId: string | null; onBlocked?: () => void };

/** The flag beside anything that someone else has posted. */
export function ReportAndBlock({ target, name, authorId, onBlocked }: Props) {
  const t = useText();
  const account = useAccount();
  const { asMember, signInPrompt } = useSignInPrompt();
  const [report] = useReportMutation();
  const [block] = useBlockMutation();
  const [open, setOpen] = useState<Action | 'menu'>();
  if (authorId === account?.id) return null;

  const close = () => setOpen(undefined);
  const actions: Action[] = authorId
    ? ['reportContent', 'reportAuthor', 'blockAuthor']
    : ['reportContent'];
  const reported: Target =
    open === 'reportAuthor' && authorId ? { targetType: 'user', targetId: authorId } : target;

  async function blockAuthor(blockedUserId: string) {
    const outcome = await block({ body: { blockedUserId } });
    if (!outcome.error) onBlocked?.();
    return outcome;
  }

  return (
    <>
      <IconButton
        icon={Flag}
        color="inkMuted"
        label={t(reportText.menu, { name })}
        aria-haspopup="dialog"
        testID={`flag-${target.targetType}`}
        onPress={asMember(() => setOpen('menu'))}
      />
      {open === 'menu' && (
        <Menu
          title={isolate(name)}
          items={actions.map((action) => ({
            title: t(reportText[action]),
            icon: ICONS[action],
            testID: action,
            onPress: () => setOpen(action),
          }))}
          onClose={close}
        />
      )}
      {(open === 'reportContent' || open === 'reportAuthor') && (
        <ReasonDialog
          title={t(reportText[open])}
          confirmLabel={t(reportText.send)}
          send={(reason) => report({ body: { ...reported, reason } })}
          onClose={close}
        />
      )}
      {open === 'blockAuthor' && authorId && (
        <ServerConfirm
          destructive
          title={t(reportText.blockAuthor)}
          body={t(reportText.blockBody)}
          confirmLabel={t(reportText.block)}
          send={() => blockAuthor(authorId)}
          onClose={close}
        />
      )}
      {signInPrompt}
    </>
  );
}
