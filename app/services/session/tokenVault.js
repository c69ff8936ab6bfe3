const keyOf = (account) => `token.${account}`;

/** Each account's token, in secure storage. A read that fails is not remembered: it doesn't mean signed out. */
export function createTokenVault(secrets) {
  const known = new Map();
  return {
    async read(account) {
      if (!known.has(account)) {
        const token = await secrets.getItem(keyOf(account));
        if (!known.has(account)) known.set(account, token);
      }
      return known.get(account);
    },
    async write(account, token) {
      await secrets.setItem(keyOf(account), token);
      known.set(account, token);
    },
    async erase(account) {
      known.set(account, null);
      await secrets.removeItem(keyOf(account));
    },
    holds: (account, token) => known.get(account) === token,
  };
}
