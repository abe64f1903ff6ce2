/** Metro compiles `import()` itself, so Expo's Babel preset leaves it in, and Jest cannot run it. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments;
      parentPath.replaceWith(template.expression.ast`Promise.resolve(require(${specifier}))`);
    },
  },
});
