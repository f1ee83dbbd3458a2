import { signInCode, type MailDelivery } from '@rqa/domain/schemas/auth';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCodeCheck, useCodeRequest, useSignInProblem, type CodeRequest } from '@/hooks/auth/useSignIn';

import { CodeBoxes } from './CodeBoxes';

/** It has no `delivery` if this device did not see the code go. */
export type CodeStep = CodeRequest & { delivery?: MailDelivery };

const LEADS: Record<MailDelivery | 'unseen', string> = {
  sent: 'We sent six digits to',
  slow: 'The mail server is slow, so allow a minute. We are sending six digits to',
  printed: 'No mail is set up, so look in the server’s terminal. It has printed six digits for',
  unseen: 'Enter the latest six digits for',
};

export function CodeSheet({ step, onClose }: { step: CodeStep; onClose: () => void }): ReactElement {
  const [code, setCode] = useState('');
  const [misread, setMisread] = useState<string>();
  const check = useCodeCheck(step);
  const resend = useCodeRequest();
  const problem = useSignInProblem(check.error ?? resend.error);
  const error = misread ?? problem;
  const delivery = resend.data?.delivery ?? step.delivery ?? 'unseen';

  const enter = (digits: string): void => {
    setCode(digits);
    setMisread(undefined);
    if (check.isError) check.reset();
    if (resend.isError) resend.reset();
  };
  const submit = (): void => {
    if (check.isPending) return;
    const read = signInCode.safeParse(code);
    setMisread(read.error?.issues[0]?.message);
    if (read.success) check.mutate(read.data);
  };
  const sendAgain = (): void => {
    enter('');
    resend.mutate(step);
  };

  return (
    <Sheet
      visible
      title={delivery === 'printed' ? 'Check the terminal' : 'Check your inbox'}
      onClose={onClose}
      footer={
        <>
          <Button label="Sign in" busy={check.isPending} onPress={submit} />
          <Button label="Send a new one" variant="plain" busy={resend.isPending} onPress={sendAgain} />
        </>
      }
    >
      <AppText tone="secondary">
        {LEADS[delivery]} <AppText variant="strong">{step.email}</AppText>. They work for 10 minutes.
      </AppText>
      <CodeBoxes value={code} error={error} onChange={enter} onSubmit={submit} />
      {resend.isSuccess && !error && (
        <Notice kind="success" message="There is a new code. The earlier one no longer works." />
      )}
    </Sheet>
  );
}
