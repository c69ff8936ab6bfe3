import { object, string } from 'yup';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~%-]*)*)(?:[?#].*)?$/i;
const ON_THIS_NETWORK = /^(localhost|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})$|\.local$/;

/**
 * A server's address from what was typed, pasted from a browser or scanned, or null. With no scheme it is HTTPS, but
 * for an address on the local network. One with a user name or lookalike letters is refused, as it could mislead.
 */
export function readServerAddress(typed) {
  const parts = ADDRESS.exec(typed.trim());
  if (!parts) return null;
  const [, scheme, name, port = '', path] = parts;
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (ON_THIS_NETWORK.test(host) ? 'http' : 'https');
  return `${protocol}://${host}${port}${path.replace(/(\/app)?\/*$/, '')}`;
}

export const serverAddressSchema = object({
  address: string()
    .transform((typed) => readServerAddress(typed) ?? typed.trim())
    .required('Server address is required.')
    .test(
      'address',
      'Server address must look like fleet.example.com.',
      (text) => !text || Boolean(readServerAddress(text)),
    ),
});

export const isLoopback = (address) => /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])([:/]|$)/.test(address);
