const { expo } = require('../app.json');

/** The release configuration, with its asset and plugin paths relative to this directory. */
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
