import { SPANS } from '@prestart/domain';

const PREFIX = 'sent/';

const keyOf = ({ companyId, item }, sentAt) =>
  PREFIX + [companyId, sentAt, item.kind, item.subject, item.body.client_id].join('/');

function parseKey(key) {
  const [companyId, sentAt, kind, recordId, id] = key.slice(PREFIX.length).split('/');
  return { key, companyId, sentAt: Number(sentAt), kind, recordId, id };
}

const keptFor = ({ kind }) => (kind === 'photo' ? SPANS.sentPhotosKept : SPANS.sentWorkKept);

/**
 * What this phone has sent, kept in case the server loses it. Each entry is a value of its own, outside the store, and
 * its key says enough to ask the server about it or to expire it. So entries cost nothing to the store's writes or to
 * the app's start, and are read only to be sent again.
 *
 * An entry is `{companyId, item, prestart?, shift?, defects?}`: a queue item, and the local records that it made.
 */
export function createSentLog({ keyValueStore, clock }) {
  /** The parsed keys, oldest first. */
  async function list() {
    const keys = (await keyValueStore.keys()).filter((key) => key.startsWith(PREFIX));
    return keys.map(parseKey).sort((a, b) => a.sentAt - b.sentAt);
  }

  async function read(listed) {
    const values = await Promise.all(listed.map(({ key }) => keyValueStore.getItem(key)));
    return values.flatMap((value, index) => (value ? { ...JSON.parse(value), key: listed[index].key } : []));
  }

  const remove = (listed) => Promise.all(listed.map(({ key }) => keyValueStore.removeItem(key)));

  return {
    list,
    read,
    remove,
    /** It never rejects: a full phone is reported by the store's own writes. */
    add: async (entry) =>
      entry && keyValueStore.setItem(keyOf(entry, clock.now()), JSON.stringify(entry)).catch(() => {}),
    photoNames: async () => (await list()).filter(({ kind }) => kind === 'photo').map(({ id }) => `${id}.jpg`),
    prune: async () => remove((await list()).filter((entry) => clock.now() - entry.sentAt > keptFor(entry))),
    forgetAccount: async (account) => remove((await read(await list())).filter(({ item }) => item.account === account)),
  };
}
