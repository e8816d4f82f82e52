/**
 * A Babel plugin that gives Jest Metro's `require.context('./folder')`. The folder is read when the
 * test runs, since Jest's cache wouldn't notice a new file in it.
 */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const folder = `__dirname + ${JSON.stringify(`/${call.node.arguments[0].value}/`)}`;
      call.replaceWith(
        template.expression.ast(`Object.assign((file) => require(${folder} + file), {
          keys: () => require('node:fs')
            .readdirSync(${folder}, { recursive: true })
            .filter((file) => /\\.tsx?$/.test(file))
            .map((file) => './' + file),
        })`),
      );
    },
  },
});
