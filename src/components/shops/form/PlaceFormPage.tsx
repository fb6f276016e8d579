import { useNavigation } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { Message } from '@tea/core/text/message';
import { placeErrorText } from '@tea/core/text/messages/placeErrors';
import { sayApiError } from '@tea/core/text/sayApiError';
import { goBack } from '@/hooks/navigation';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { informed } from '@/redux/noticeSlice';
import { useSignInPrompt } from '../../account/useSignInPrompt';
import { LeaveGuard } from '../../common/LeaveGuard';
import { Page } from '../../common/Page';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

type Props<Typed extends FieldValues, Checked> = {
  form: UseFormReturn<Typed, unknown, Checked>;
  title: string;
  action: string;
  done: Message;
  send: (values: Checked) => Promise<{ error?: { code?: string } }>;
  children: ReactNode;
};

/** Sends a place's form and goes back, or stays with all that was typed and says why. */
export function PlaceFormPage<Typed extends FieldValues, Checked>({
  form,
  title,
  action,
  done,
  send,
  children,
}: Props<Typed, Checked>) {
  const t = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { asMember, signInPrompt } = useSignInPrompt();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const sent = useRef(false);
  // A field's own error may be out of view, so the footer says that there is one.
  const failure = Object.keys(errors).length > 0 && { code: errors.root?.message ?? 'invalid' };

  async function submit(values: Checked) {
    if (sent.current) return;
    // Set before the call, so that a second tap cannot send it again.
    sent.current = true;
    const { error } = await send(values);
    sent.current = !error;
    if (error) return form.setError('root', { message: error.code });
    dispatch(informed(done));
    if (navigation.isFocused()) goBack();
  }

  return (
    <Page
      title={title}
      footer={
        <>
          {failure && (
            <Banner
              tone="error"
              testID="place-failure"
              text={sayApiError(t, failure, placeErrorText)}
            />
          )}
          <Button
            label={action}
            busy={isSubmitting}
            testID="send-place"
            onPress={() => asMember(form.handleSubmit(submit))()}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <LeaveGuard dirty={isDirty} isSaved={() => sent.current} />
      {signInPrompt}
    </Page>
  );
}
