import { signInCode } from '@rqa/domain/schemas/auth';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { signInProblem, useCodeCheck, useCodeRequest, type CodeRequest } from '@/hooks/auth/useSignIn';

import { CodeBoxes } from './CodeBoxes';

interface CodeSheetProps {
  visible: boolean;
  request: CodeRequest;
  onClose: () => void;
}

export function CodeSheet({ visible, request, onClose }: CodeSheetProps): ReactElement {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const check = useCodeCheck(request.email);
  const resend = useCodeRequest();

  const enter = (digits: string): void => {
    setCode(digits);
    setProblem(undefined);
  };
  const submit = (): void => {
    if (check.isPending) return;
    const read = signInCode.safeParse(code);
    setProblem(read.error?.issues[0]?.message);
    if (read.success) check.mutate(read.data, { onError: (failure) => setProblem(signInProblem(failure)) });
  };
  const sendAgain = (): void => {
    enter('');
    resend.mutate(request, { onError: (failure) => setProblem(signInProblem(failure)) });
  };

  return (
    <Sheet
      visible={visible}
      title="Check your inbox"
      onClose={onClose}
      footer={
        <>
          <Button label="Sign in" busy={check.isPending} onPress={submit} />
          <Button label="Send a new one" variant="plain" busy={resend.isPending} onPress={sendAgain} />
        </>
      }
    >
      <AppText tone="secondary">
        We sent six digits to <AppText variant="strong">{request.email}</AppText>. They work for 10 minutes.
      </AppText>
      <CodeBoxes value={code} error={problem} onChange={enter} onSubmit={submit} />
      {resend.isSuccess && !problem && (
        <Notice kind="success" message="Sent again. The earlier code no longer works." />
      )}
    </Sheet>
  );
}
