import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { reasonForm } from '@tea/core/input/reasonForm';
import { reportText } from '@tea/core/text/messages/reports';
import { useText } from '@/hooks/useText';
import { FormField } from '../common/FormField';
import { ServerConfirm, type ServerConfirmProps } from './ServerConfirm';

type Props = Omit<ServerConfirmProps, 'send' | 'children'> & {
  send: (reason: string) => ReturnType<ServerConfirmProps['send']>;
};

export function ReasonDialog({ send, ...dialog }: Props) {
  const t = useText();
  const { control, trigger, getValues } = useForm({
    resolver: zodResolver(reasonForm),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });
  return (
    <ServerConfirm
      {...dialog}
      send={async () => ((await trigger()) ? send(getValues('reason')) : null)}
    >
      <FormField
        control={control}
        name="reason"
        label={t(reportText.reason)}
        multiline
        autoFocus
        testID="reason-input"
      />
    </ServerConfirm>
  );
}
