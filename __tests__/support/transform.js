// Compiles for the `node` project with esbuild, which is far quicker than Babel
// and leaves loops and classes as they are written.
const { pathToFileURL } = require('node:url');
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const babel = createTransformer();
const ES_MODULE_SYNTAX = /^\s*(import|export)[\s{*]/m;

module.exports = {
  process(source, path, options) {
    const isTypeScript = /\.tsx?$/.test(path);
    if (
      !isTypeScript &&
      !path.endsWith('.mjs') &&
      !ES_MODULE_SYNTAX.test(source)
    ) {
      return { code: source };
    }
    // Only Babel lifts `jest.mock` above the imports.
    if (source.includes('jest.mock(')) {
      return babel.process(source, path, options);
    }
    const { code, map } = transformSync(source, {
      sourcefile: path,
      sourcemap: true,
      loader: isTypeScript ? path.split('.').pop() : 'js',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(path).href) },
    });
    return { code, map };
  },
};
