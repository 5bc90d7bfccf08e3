const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment and the test output hold thousands of files and no app code.
const ignoredDirectories = ['server', 'screenshots', 'test-results'];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...ignoredDirectories.map(name => new RegExp(`^${path.join(__dirname, name)}/`)),
];

module.exports = config;
