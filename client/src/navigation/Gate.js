import { useEffect } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { layout } from '../constants/theme';
import { AccountContext, useAccount, useRecords } from '../hooks/account';
import { FirstSteps } from '../screens/FirstSteps';
import { Welcome } from '../screens/Welcome';
import { startJobs } from '../store/jobs';
import { restoreSession, signOut, useSession } from '../store/session';
import { syncNow, useSyncStatus } from '../store/sync-schedule';
import { Routes } from './Routes';

function FirstSync() {
  const account = useAccount();
  const failure = useSyncStatus((state) => state.failure);
  return (
    <Screen contentStyle={layout.centre}>
      {failure ? (
        <EmptyState icon="cloud-offline" title="Couldn't fetch your diary" hint={failure.message}>
          <Button label="Try again" onPress={() => syncNow(account)} />
          <Button kind="link" label="Sign out" onPress={() => signOut(account)} />
        </EmptyState>
      ) : (
        <EmptyState busy title="Fetching your diary" />
      )}
    </Screen>
  );
}

function SignedIn() {
  const account = useAccount();
  const isOnboarded = useRecords((state) => state.profile !== null);
  const caughtUp = useRecords((state) => state.manifest.caughtUp);
  useEffect(() => startJobs(account), [account]);
  if (isOnboarded) return <Routes />;
  // Only the server knows whether this is a new user or a new phone.
  return caughtUp ? <FirstSteps /> : <FirstSync />;
}

export function Gate() {
  const { restoring, account, failure } = useSession();
  if (restoring) return null;
  if (failure) {
    return (
      <Screen contentStyle={layout.centre}>
        <EmptyState icon="alert-circle" title="Couldn't open your diary" hint={failure.message}>
          <Button label="Try again" onPress={restoreSession} />
          {failure.user && <Button kind="link" label="Sign out" onPress={() => signOut(failure)} />}
        </EmptyState>
      </Screen>
    );
  }
  if (!account) return <Welcome />;
  return (
    <AccountContext key={account.user.id} value={account}>
      <SignedIn />
    </AccountContext>
  );
}
