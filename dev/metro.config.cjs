module.exports = require('@sidehill/mobile/createMetroConfig.js')(__dirname);
