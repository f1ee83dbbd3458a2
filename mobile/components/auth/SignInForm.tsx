import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestBody } from '@rqa/domain/schemas/auth';
import { WORDING } from '@rqa/domain/wording';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GemMark } from '@/components/ui/GemMark';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { size, space } from '@/constants/theme';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { useCodeRequest, useSignInProblem } from '@/hooks/auth/useSignIn';
import { forgetAwaitedCode, readAwaitedCode } from '@/services/storage/awaitedCode';
import { isAddressASetting, serverAddress } from '@/services/storage/serverAddress';
import { readTypedAddress } from '@/utils/typedAddress';

import { CodeSheet, type CodeStep } from './CodeSheet';

const signInFields = codeRequestBody.extend({
  address: z
    .string()
    .transform(readTypedAddress)
    .pipe(z.string('Enter an address such as quotes.company.com'))
    .optional(),
});

const ADVICE: Record<string, string> = {
  [WORDING.accessDisabled]: 'A super admin can turn your account back on.',
  [WORDING.unknownAdmin]: 'Check the address, or ask a super admin to invite you.',
};

export function SignInForm(): ReactElement {
  const cause = useAppSelector(({ session }) => session.cause);
  const request = useCodeRequest();
  const [step, setStep] = useState<CodeStep | null>(null);
  const asksAddress = isAddressASetting();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(signInFields),
    defaultValues: { email: '', address: asksAddress ? serverAddress() : undefined },
  });

  useEffect(() => {
    const resume = (awaited: CodeStep | null): void => {
      if (!awaited) return;
      setValue('email', awaited.email);
      setStep(awaited);
    };
    readAwaitedCode().then(resume, () => undefined);
  }, [setValue]);

  const submit = handleSubmit((fields) => {
    if (!request.isPending)
      request.mutate(fields, { onSuccess: (receipt) => setStep({ ...fields, ...receipt }) });
  });
  // A code may arrive even though the reply to its request did not.
  const enterCode = handleSubmit((fields) => setStep({ ...fields, ...request.data }));
  const leaveCode = (): void => {
    setStep(null);
    void forgetAwaitedCode();
  };
  const lastEnding = request.isIdle ? cause : null;
  const problem = useSignInProblem(request.error) ?? (lastEnding === 'disabled' && WORDING.accessDisabled);

  return (
    <ScrollScreen background="card" contentStyle={styles.page}>
      <Row>
        <GemMark size={32} />
        <AppText variant="barTitle">Quotation Admin</AppText>
      </Row>
      <View style={styles.words}>
        <AppText variant="hero" heading={1}>
          Sign in
        </AppText>
        <AppText tone="muted">We will send a six-digit code to your e-mail.</AppText>
      </View>
      {problem ? <Notice kind="danger" title={problem} message={ADVICE[problem]} /> : null}
      {request.isError && !problem && <Notice message="The connection is back. Ask for the code again." />}
      {lastEnding === 'restored' && (
        <Notice
          kind="warning"
          title="The server was restored from a backup"
          message="Sign in again, and check your latest work: some may be missing. Your drafts and unsent messages are kept."
        />
      )}
      {lastEnding === 'expired' && (
        <Notice title="Your sign-in has ended" message="Your drafts and unsent messages are kept." />
      )}
      {asksAddress && (
        <Controller
          control={control}
          name="address"
          render={({ field: { onChange, ...field }, fieldState }) => (
            <TextField
              {...field}
              {...VERBATIM}
              label="Server address"
              placeholder="quotes.company.com"
              inputMode="url"
              error={fieldState.error?.message}
              onChangeText={onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field: { onChange, ...field }, fieldState }) => (
          <TextField
            {...field}
            {...VERBATIM}
            label="Work e-mail"
            placeholder="name@company.com"
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            error={fieldState.error?.message}
            onChangeText={onChange}
            onSubmitEditing={() => void submit()}
          />
        )}
      />
      <Button label="Send code" busy={request.isPending} onPress={submit} style={styles.submit} />
      <Button label="I have the e-mail" variant="plain" onPress={enterCode} />
      {step && <CodeSheet step={step} onClose={leaveCode} />}
    </ScrollScreen>
  );
}

const VERBATIM = { large: true, autoCapitalize: 'none', autoCorrect: false } as const;

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl, gap: space.xl },
  words: { gap: space.sm },
  submit: { minHeight: size.largeInput },
});
