// Preloaded into the production entry by its tests. Every HTTPS connection goes to the loopback
// port of `startFakeServices`, and still verifies the certificate against the original host name.
const tls = require('node:tls');

const HTTPS_PORT = 443;
const target = { host: '127.0.0.1', port: Number(process.env.FAKE_SERVICES_PORT) };
const { connect } = tls;

tls.connect = (options, ...rest) =>
  connect(Number(options.port) === HTTPS_PORT ? { ...options, ...target } : options, ...rest);
