module.exports = require('@sidehill/mobile/babel.config.js');
