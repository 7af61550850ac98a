/**
 * A Babel plugin. Expo's tree shaking loses the bundle for `new Worker(new URL('./file', base))`,
 * and with it SQLite on the web. It keeps one that is named through `unstable_resolveWorker`.
 */
module.exports = ({ template }) => ({
  visitor: {
    NewExpression(path) {
      if (!path.get('callee').isIdentifier({ name: 'Worker' })) return;
      const [url] = path.get('arguments');
      const [file] = url?.isNewExpression() ? url.get('arguments') : [];
      if (file?.isStringLiteral()) {
        file.replaceWith(template.expression.ast`require.unstable_resolveWorker(${file.node})`);
      }
    },
  },
});
