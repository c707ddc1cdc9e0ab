import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslations } from '../../hooks/useTranslations';
import { Screen, ScreenHeader } from '../ui';
import { AccountForm } from './AccountForm';
import { SignedOutState } from './SignedOutState';

export function AccountScreen(): ReactElement {
  const { manage } = useTranslations().account;
  const user = useAppStore('session', (state) => state.user);
  return (
    <Screen header={<ScreenHeader title={manage.title} />}>
      {user ? <AccountForm user={user} /> : <SignedOutState />}
    </Screen>
  );
}
