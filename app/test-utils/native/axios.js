import { nodeGlobals } from '../../../server/test/support/nodeGlobals';
import { network } from '../phoneState';

// The real axios over real HTTP, with what a phone's XMLHttpRequest adds: uploads from {uri}, and one error for every
// way in which the network can fail.
const axios = jest.requireActual('axios/dist/node/axios.cjs');
const sendOverHttp = axios.getAdapter('http');

async function withFilesRead(config) {
  if (!(config.data instanceof FormData)) return config;
  const { File } = require('expo-file-system');
  const form = new nodeGlobals.FormData();
  for (const { fieldName, string, uri, name, type } of config.data.getParts()) {
    if (uri) form.append(fieldName, new nodeGlobals.Blob([await new File(uri).bytes()], { type }), name);
    else form.append(fieldName, string);
  }
  const encoded = new nodeGlobals.Response(form);
  config.headers.setContentType(encoded.headers.get('content-type'));
  return { ...config, data: Buffer.from(await encoded.arrayBuffer()) };
}

axios.defaults.adapter = async (config) => {
  try {
    if (!network().online) throw new Error('No network');
    return await sendOverHttp({ ...(await withFilesRead(config)), proxy: false, maxRedirects: 0 });
  } catch (error) {
    const answeredOrGivenUp = error.response || axios.isCancel(error) || error.code === 'ECONNABORTED';
    throw answeredOrGivenUp ? error : new axios.AxiosError('Network Error', 'ERR_NETWORK', config, {});
  }
};

module.exports = axios;
