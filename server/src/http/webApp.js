import serveStatic from '@fastify/static';

/**
 * Scripts come only from this server. Inline styles are allowed because react-native-web writes its own, and `blob:`
 * and `data:` because photos wait in the browser until they are sent.
 */
export const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    frameSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'self'"],
  },
};

/** The export puts a hash of their content in the names of these files. */
export const hasHashInName = (file) => /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(file);

/** Serves the app's web build at /app/. */
export async function serveWebApp(app, { config }) {
  await app.register(serveStatic, { root: config.webDir, serve: false, preCompressed: true, suppressWarning: true });
  const options = { config: { access: 'public' }, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, options, (_, reply) => reply.redirect('/app/'));
  app.get('/app/*', options, (request, reply) => {
    const file = request.params['*'];
    const caching = hasHashInName(file) ? { maxAge: '1y', immutable: true } : {};
    return reply.sendFile(file.includes('.') ? file : 'index.html', caching);
  });
}
