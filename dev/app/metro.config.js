const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// By default Metro watches only the workspaces, which leaves out App.js and src/.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
