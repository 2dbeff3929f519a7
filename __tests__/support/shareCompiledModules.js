/**
 * Jest compiles each module again for every test file, with `vm.compileFunction`. This replacement
 * uses a `vm.Script`, which keeps its bytecode across contexts, so a worker compiles a module once.
 * Each test file still evaluates its own instance of the module.
 */
const vm = require('node:vm');

const compiledModulesByPath = new Map();

vm.compileFunction = (source, parameterNames, { filename, parsingContext }) => {
  if (compiledModulesByPath.get(filename)?.source !== source) {
    // The source starts on the first line, so that stack traces keep their line numbers.
    const functionSource = `(function (${parameterNames.join()}) {${source}\n})`;
    const script = new vm.Script(functionSource, { filename });
    compiledModulesByPath.set(filename, { source, script });
  }
  const { script } = compiledModulesByPath.get(filename);
  return script.runInContext(parsingContext);
};
