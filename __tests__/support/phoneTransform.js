// Jest caches each project apart, so iOS and Android would each compile all of
// React Native. The result is the same for both, and this lets them share it.
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babel = createTransformer();

module.exports = {
  canInstrument: babel.canInstrument,
  getCacheKey: babel.getCacheKey,
  process(source, file, options) {
    const key = babel.getCacheKey(source, file, {
      ...options,
      configString: '',
    });
    const cached = path.join(options.config.cacheDirectory, 'phone', key);
    if (fs.existsSync(cached)) {
      return JSON.parse(fs.readFileSync(cached, 'utf8'));
    }
    const result = babel.process(source, file, options);
    const draft = `${cached}.${randomUUID()}`;
    fs.mkdirSync(path.dirname(cached), { recursive: true });
    fs.writeFileSync(draft, JSON.stringify(result));
    fs.renameSync(draft, cached);
    return result;
  },
};
