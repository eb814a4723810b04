import ts from 'typescript';

const NETWORK_IDENTIFIERS = [
  'downloadAsync',
  'EventSource',
  'fetch',
  'prefetch',
  'sendBeacon',
  'WebSocket',
  'XMLHttpRequest',
];
const NETWORK_MODULES = ['expo/fetch', 'expo-file-system'];

/** Returns the network APIs that `sourceText` names in code. Comments do not count. */
export function findNetworkApis(fileName, sourceText) {
  const apiNames = [];
  function visitNode(node) {
    const isName = ts.isIdentifier(node) || ts.isStringLiteral(node);
    if (isName && (NETWORK_IDENTIFIERS.includes(node.text) || isNetworkModule(node.text))) {
      apiNames.push(node.text);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest));
  return apiNames;
}

function isNetworkModule(specifier) {
  return NETWORK_MODULES.some((name) => specifier === name || specifier.startsWith(`${name}/`));
}
