const path = require('node:path');

const mobileConfig = require('../mobile/tailwind.config');

module.exports = {
  ...mobileConfig,
  content: [...mobileConfig.content, path.join(module.path, '{map,preview}/**/*.tsx')],
};
