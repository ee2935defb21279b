// For Jest only. Hands each of the project's worklets to check.js as it is made, with what its code
// does with the names that it captures. It runs after the worklets' own plugin, which has turned
// each worklet into `(function nameFactory() {…})({ initData, …captured })`.
const { relative } = require('node:path');
const { parseSync, traverse, types: t } = require('@babel/core');

const SCHEDULERS = ['scheduleOnRN', 'runOnJS'];

// For `a.b.c[d]`, the names a, b and c, and whether the value is only sent back to be called.
function describeUse(reference) {
    const names = [reference.node.name];
    let path = reference;
    while (path.key === 'object' && !path.parent.computed) {
        path = path.parentPath;
        names.push(path.node.property.name);
    }
    const whole = path.find((outer) => outer.key !== 'object');
    return {
        names,
        isScheduled: whole.key === 0 && SCHEDULERS.includes(whole.parent.callee?.name),
    };
}

// `code` is what the other thread evaluates. Its first line unpacks the captured names.
function readCode(code, captured) {
    const facts = { uses: [], inParameters: [] };
    traverse(parseSync(`(${code})`, { configFile: false }), {
        Function(worklet) {
            for (const name of captured) {
                const references = worklet.scope.getOwnBinding(name)?.referencePaths ?? [];
                facts.uses.push(...references.map(describeUse));
            }
            worklet.traverse({
                ReferencedIdentifier({ node }) {
                    if (node.start < worklet.node.body.start && captured.includes(node.name)) {
                        facts.inParameters.push(node.name);
                    }
                },
            });
            worklet.stop();
        },
    });
    return facts;
}

const isInitData = (name) => /^_worklet_\d+_init_data/.test(name);

function report(file) {
    const codes = {};
    t.traverseFast(file.ast, (node) => {
        if (t.isVariableDeclarator(node) && isInitData(node.id.name) && node.init?.properties) {
            codes[node.id.name] = node.init.properties[0].value.value;
        }
    });
    file.path.traverse({
        CallExpression: {
            exit(call) {
                const [given] = call.node.arguments;
                const [initData, ...captured] =
                    given?.properties?.map(({ key }) => key?.name) ?? [];
                if (isInitData(initData)) {
                    call.replaceWith(
                        t.callExpression(t.identifier('noteWorklet'), [
                            call.node,
                            t.valueToNode(readCode(codes[initData], captured)),
                            t.arrowFunctionExpression([], t.cloneNode(given)),
                        ]),
                    );
                    call.skip();
                }
            },
        },
    });
}

module.exports = () => ({
    post(file) {
        if (!relative(file.opts.root, file.opts.filename).startsWith('node_modules')) {
            report(file);
        }
    },
});
