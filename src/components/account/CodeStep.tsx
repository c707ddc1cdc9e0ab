import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCompleteSignIn } from '../../hooks/useCompleteSignIn';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { CODE_LENGTH, codeFormSchema } from '../../services/account/accountRules';
import { ApiError } from '../../services/api/apiClient';
import { RADII } from '../../theme';
import { Button, Icon } from '../ui';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const translations = useTranslations();
  const texts = translations.account.signIn;
  const { colors } = useTheme();
  const { account, platform } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const signIn = useMutation({
    mutationFn: (code: string) => account.signInWithCode(email, code),
    onSuccess: useCompleteSignIn(),
    onError(error) {
      platform.device.playHaptic('warning');
      // After any other failure the same code can be sent again.
      if (error instanceof ApiError && error.code === 'invalid_code') reset();
    },
  });
  const isSubmitting = signIn.isPending || signIn.isSuccess;
  const submitCode = handleSubmit(({ code }) => signIn.mutate(code));

  function changeCode(code: string): void {
    if (isSubmitting || code === field.value) return;
    field.onChange(code);
    signIn.reset();
    if (code.length === CODE_LENGTH) signIn.mutate(code);
  }

  function clearCode(): void {
    reset();
    signIn.reset();
  }

  function formatError(): string | undefined {
    if (fieldState.invalid) return texts.incompleteCode;
    return signIn.error ? getAccountErrorMessage(signIn.error, translations) : undefined;
  }

  return (
    <>
      <StepHeading
        title={texts.codeTitle}
        message={texts.formatCodeBody(email)}
        illustration={
          <View style={[styles.disc, { backgroundColor: colors.brandTint }]}>
            <Icon name="mail-open-outline" size={34} color="brandText" />
          </View>
        }
      />
      <CodeField value={field.value} error={formatError()} onChange={changeCode} />
      <Button label={texts.verify} isLoading={isSubmitting} onPress={() => void submitCode()} />
      <View>
        <ResendCodeButton email={email} onSent={clearCode} />
        <Button label={texts.changeEmail} variant="ghost" size="medium" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
