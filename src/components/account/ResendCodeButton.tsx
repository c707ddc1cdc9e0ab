import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhoneTime } from '../../hooks/usePhoneTime';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { TOUCH_TARGETS } from '../../theme';
import { Button, Text } from '../ui';

const RESEND_DELAY_S = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down from its mount, which is when the first code was sent. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const translations = useTranslations();
  const texts = translations.account.signIn;
  const nowMs = usePhoneTime(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const request = useMutation({
    mutationFn: useServices().account.requestCode,
    onSuccess() {
      setSentAtMs(nowMs);
      onSent();
    },
  });
  const remainingS = RESEND_DELAY_S - Math.round(Math.abs(nowMs - sentAtMs) / 1000);

  if (remainingS > 0) {
    return (
      <View style={styles.countdown}>
        <Text size="label" color="foregroundMuted" isCentered>
          {texts.formatResendCountdown(remainingS)}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label={texts.resend}
        variant="ghost"
        size="medium"
        isLoading={request.isPending}
        onPress={() => request.mutate(email)}
      />
      {request.error && (
        <Text role="alert" size="label" color="danger" isCentered>
          {getAccountErrorMessage(request.error, translations)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: TOUCH_TARGETS.standard },
});
