const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE_PATH = path.join(__dirname, '../.env');
const DEBUG_SERVER_URL = 'http://localhost:3000';
const LOCAL_HOSTNAME_PATTERN = /^(.*\.)?localhost$|^127\.|^10\.0\.2\.2$|^\[::1\]$/;

/** Returns the values of apps/mobile/.env, overridden by the environment. */
function readBuildSettings() {
  const fileSettings = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8'))
    : {};
  return { ...fileSettings, ...process.env };
}

function resolveServerUrl({ APP_SERVER_URL: value = '' }, { isRelease }) {
  const url = URL.parse(value || DEBUG_SERVER_URL);
  if (!url?.protocol.startsWith('http') || url.href !== `${url.origin}/`) {
    throw new Error(`APP_SERVER_URL must be an HTTP(S) origin with no path; received "${value}"`);
  }
  if (isRelease && (url.protocol !== 'https:' || LOCAL_HOSTNAME_PATTERN.test(url.hostname))) {
    throw new Error(
      `APP_SERVER_URL must be a public HTTPS origin in a release build; received "${value}"`,
    );
  }
  return url.origin;
}

module.exports = { readBuildSettings, resolveServerUrl };
