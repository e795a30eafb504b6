module.exports = require('@askaround/frontend/babel.config');
