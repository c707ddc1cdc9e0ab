import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { ApiError } from '../../services/api/apiClient';
import { goBack } from '../../utils/goBack';
import { Card, ConfirmDialog, ListRow } from '../ui';

/** "Sign out" and "Delete account", each with its question. */
export function SessionActions(): ReactElement {
  const translations = useTranslations();
  const texts = translations.account.manage;
  const { account } = useServices();
  const showToast = useShowToast();
  const hasPendingWrites = useAppStore('events', (state) => state.pendingWriteCount > 0);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const signOut = useMutation({ mutationFn: account.signOut, onSuccess: goBack });
  const deletion = useMutation({
    mutationFn: account.deleteAccount,
    onSuccess() {
      showToast({ variant: 'success', message: texts.deleted });
      goBack();
    },
    onError(error) {
      setOpenDialog(null);
      // The session has its own toast for a token that is no longer valid.
      if (!(error instanceof ApiError && error.code === 'unauthenticated')) {
        showToast({ variant: 'error', message: getAccountErrorMessage(error, translations) });
      }
    },
  });

  return (
    <Card style={styles.card}>
      <ListRow
        icon="log-out-outline"
        title={texts.signOut}
        trailing={null}
        onPress={() => setOpenDialog('signOut')}
      />
      <ListRow
        icon="trash-outline"
        variant="danger"
        title={texts.deleteAccount}
        trailing={null}
        onPress={() => setOpenDialog('delete')}
      />
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={texts.signOutTitle}
        message={hasPendingWrites ? texts.signOutPendingBody : texts.signOutBody}
        confirmLabel={texts.signOut}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={texts.deleteTitle}
        message={texts.deleteBody}
        confirmLabel={texts.deleteAccount}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setOpenDialog(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 'auto' },
});
