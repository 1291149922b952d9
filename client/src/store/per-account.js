/** Makes `create(account)` once for each account, so that a late reply can never reach the next user. */
export function perAccount(create) {
  const made = new WeakMap();
  return (account) => {
    if (!made.has(account)) made.set(account, create(account));
    return made.get(account);
  };
}
