import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompleteSignIn } from '../../hooks/useCompleteSignIn';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { SPACING } from '../../theme';
import { Button, Text } from '../ui';

export function GoogleSignInButton(): ReactElement {
  const translations = useTranslations();
  const { signIn: texts, errors } = translations.account;
  const { colors } = useTheme();
  const completeSignIn = useCompleteSignIn();
  const signIn = useMutation({
    mutationFn: useServices().account.signInWithGoogle,
    onSuccess: (user) => user && completeSignIn(user),
  });
  const line = <View style={[styles.line, { backgroundColor: colors.outline }]} />;

  return (
    <>
      <View style={styles.divider}>
        {line}
        <Text size="label" color="foregroundMuted">
          {texts.or}
        </Text>
        {line}
      </View>
      <Button
        label={texts.google}
        variant="secondary"
        icon="logo-google"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.error && (
        <Text role="alert" size="label" color="danger" isCentered>
          {getAccountErrorMessage(signIn.error, translations, {
            unknown: errors.google_unavailable,
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1, height: 1 },
});
