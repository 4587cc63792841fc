// Firebase deploys one function per export, and only CommonJS can export computed names.
module.exports = require('./index.js').cloudFunctions;
