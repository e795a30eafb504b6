module.exports = require('@askaround/frontend/metro.config');
