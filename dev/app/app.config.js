const production = require('@askaround/frontend/app.config');

// The same app, with its files found from this folder.
module.exports = JSON.parse(JSON.stringify(production).replaceAll('"./', '"../../frontend/'));
