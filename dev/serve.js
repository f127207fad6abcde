const fs = require('node:fs');
const path = require('node:path');

const Metro = require('metro');

const metroConfig = require('./metro.config');

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8080);
const IS_PRODUCTION = process.argv.includes('--production');
const BUNDLE = `/dev/index.bundle?platform=web&dev=${!IS_PRODUCTION}&minify=${IS_PRODUCTION}`;

const font = file => ({ type: 'font/ttf', file: require.resolve(file) });

const FILES = {
  '/': { type: 'text/html; charset=utf-8', file: path.join(__dirname, 'page.html') },
  '/page.css': { type: 'text/css', file: path.join(__dirname, 'page.css') },
  '/regular.ttf': font('../assets/fonts/RobotoSlab-Regular.ttf'),
  '/bold.ttf': font('../assets/fonts/RobotoSlab-Bold.ttf'),
  '/icons.ttf': font(
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
  ),
};

/** Serves the page and its fonts, and lets Metro answer for the bundle and nothing else. */
const route = (request, response, toMetro) => {
  const [pathname] = request.url.split('?');
  if (Object.hasOwn(FILES, pathname)) {
    response.writeHead(200, { 'Content-Type': FILES[pathname].type });
    response.end(fs.readFileSync(FILES[pathname].file));
  } else if (pathname === '/app.js') {
    response.writeHead(302, { Location: BUNDLE }).end();
  } else if (/^\/dev\/index\.(bundle|map)$/.test(pathname)) {
    toMetro();
  } else {
    response.writeHead(404).end();
  }
};

const reporter = {
  update: ({ type, error }) => type === 'bundling_error' && console.error(error.message),
};

const serve = async () => {
  const config = Metro.mergeConfig(metroConfig, { reporter, server: { port: PORT } });
  const server = await Metro.runServer(config, {
    host: HOST,
    watch: true,
    unstable_extraMiddleware: [route],
  });
  const address = `http://${HOST}:${server.httpServer.address().port}`;
  console.info('Building the preview. The first build takes about a minute.');
  await fetch(`${address}${BUNDLE}`);
  console.info(`Todo a Mano is at ${address}`);
};

serve().catch(error => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Set PORT to another.` : error
  );
  process.exit(1);
});
