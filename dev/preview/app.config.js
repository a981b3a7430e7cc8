const { version } = require('../../package.json');

module.exports = { name: 'Pijom', slug: 'pijom-preview', version, platforms: ['web'], web: { output: 'single' } };
