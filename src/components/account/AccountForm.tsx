import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { nicknameFormSchema } from '../../services/account/accountRules';
import type { SessionUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme';
import { normalizeText } from '../../utils/userText';
import { Button, ConfirmDialog, Text, TextField } from '../ui';
import { Avatar } from './Avatar';
import { SessionActions } from './SessionActions';

interface AccountFormProps {
  user: SessionUser;
}

export function AccountForm({ user }: AccountFormProps): ReactElement {
  const translations = useTranslations();
  const texts = translations.account.manage;
  const showToast = useShowToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nicknameFormSchema),
    values: { nickname: user.nickname },
  });
  const { field, fieldState } = useController({ control, name: 'nickname' });
  const isChanged = normalizeText(field.value) !== user.nickname;
  const { dialogProps } = useLeaveGuard(isChanged);
  const update = useMutation({
    mutationFn: useServices().account.updateNickname,
    onSuccess() {
      Keyboard.dismiss();
      showToast({ variant: 'success', message: texts.nicknameSaved });
    },
  });
  const submitNickname = handleSubmit(({ nickname }) => update.mutate(nickname));

  function formatError(): string | undefined {
    if (fieldState.invalid) return texts.invalidNickname;
    return update.error ? getAccountErrorMessage(update.error, translations) : undefined;
  }

  const error = formatError();
  return (
    <>
      <View style={styles.identity}>
        <Avatar nickname={user.nickname} size="large" />
        {user.email !== null && (
          <Text color="foregroundMuted" isCentered style={styles.email}>
            {user.email}
          </Text>
        )}
      </View>
      <View style={styles.field}>
        <TextField
          label={texts.nicknameLabel}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submitNickname()}
          error={error}
        />
        {!error && (
          <Text size="label" color="foregroundMuted">
            {texts.nicknameHint}
          </Text>
        )}
      </View>
      <Button
        label={translations.common.save}
        isDisabled={!isChanged}
        isLoading={update.isPending}
        onPress={() => void submitNickname()}
      />
      <SessionActions />
      <ConfirmDialog
        {...dialogProps}
        title={texts.discardTitle}
        message={texts.discardBody}
        confirmLabel={texts.discard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  email: { alignSelf: 'stretch' },
  field: { gap: SPACING.sm },
});
