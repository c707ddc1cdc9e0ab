import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { emailFormSchema } from '../../services/account/accountRules';
import { SPACING } from '../../theme';
import { AlertBadge, Button, Text, TextField } from '../ui';
import { GoogleSignInButton } from './GoogleSignInButton';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const translations = useTranslations();
  const texts = translations.account.signIn;
  const { account, platform } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const request = useMutation({
    mutationFn: account.requestCode,
    onSuccess: (_, email) => onCodeSent(email),
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email);
  });

  function formatError(): string | undefined {
    if (fieldState.invalid) return texts.invalidEmail;
    if (!request.error) return undefined;
    const overrides = { invalid_request: texts.invalidEmail };
    return getAccountErrorMessage(request.error, translations, overrides);
  }

  return (
    <>
      <StepHeading
        title={texts.title}
        message={texts.body}
        illustration={
          <View style={styles.badges}>
            <AlertBadge type="mobile_radar" size={48} hasRing />
            <AlertBadge type="police_check" size={72} hasRing />
            <AlertBadge type="road_works" size={48} hasRing />
          </View>
        }
      />
      <TextField
        label={texts.emailLabel}
        placeholder={texts.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitEmail()}
        error={formatError()}
      />
      <Button
        label={texts.sendCode}
        isLoading={request.isPending}
        onPress={() => void submitEmail()}
      />
      {platform.googleSignIn && <GoogleSignInButton />}
      <View style={styles.footer}>
        <Text size="label" color="foregroundMuted" isCentered>
          {texts.emailNote}
        </Text>
        <Button
          label={texts.privacy}
          variant="ghost"
          size="medium"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  footer: { marginTop: 'auto', alignItems: 'center' },
});
