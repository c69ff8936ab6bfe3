const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

// A ping waits behind a photo that is going up, so a shorter interval would cut off uploads on a weak signal.
const SET_FACTORY = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder(this)
        .pingInterval(15, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native gives OkHttp no read time-out and no ping, so after a black spot it would send every request down the
 * same dead HTTP/2 connection for minutes. An unanswered ping closes it.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SET_FACTORY,
      tag: 'connection-ping',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
