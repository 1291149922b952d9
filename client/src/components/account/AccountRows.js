import { useState } from 'react';
import { useAccount } from '../../hooks/account';
import { confirm, notifyFailure } from '../../store/feedback';
import { signOut } from '../../store/session';
import { syncNow } from '../../store/sync-schedule';
import { ListRow } from '../common/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const PATIENCE_MS = 10_000;
const providerNames = { apple: 'Signed in with Apple', google: 'Signed in with Google' };

async function signOutAfterSync(account) {
  const countUnsent = () => Object.keys(account.replica.store.getState().outbox).length;
  if (countUnsent() > 0)
    await Promise.race([syncNow(account), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  const unsent = countUnsent();
  const mayLeave =
    unsent === 0 ||
    (await confirm({
      title: `${unsent} ${unsent === 1 ? 'change has' : 'changes have'} not synced`,
      message:
        'Unsent changes stay on this device only, and sync when you next sign in here with this account.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay',
    }));
  if (mayLeave) await signOut(account);
}

/** Sign out and Delete account, as rows for a Card. */
export function AccountRows() {
  const account = useAccount();
  const [isLeaving, setLeaving] = useState(false);
  const [isDeleting, setDeleting] = useState(false);

  async function leave() {
    setLeaving(true);
    await signOutAfterSync(account).catch(notifyFailure);
    setLeaving(false);
  }

  return (
    <>
      <ListRow
        icon="log-out"
        tone="grey"
        title="Sign out"
        aria-label="Sign out"
        detail={isLeaving ? 'Syncing first…' : (account.user.email ?? providerNames[account.user.provider])}
        disabled={isLeaving}
        onPress={leave}
      />
      <ListRow
        icon="trash"
        tone="red"
        title="Delete account"
        aria-label="Delete account"
        detail="Removes your diary for good"
        onPress={() => setDeleting(true)}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
