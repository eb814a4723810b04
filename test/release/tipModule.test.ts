import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Parser from 'web-tree-sitter';
import { PROJECT_ROOT, runAutolinking } from './support/project';

const MODULE_ROOT = path.join(PROJECT_ROOT, 'modules/tip-store');
const SWIFT_ROOT = path.join(MODULE_ROOT, 'ios');
const KOTLIN_ROOT = path.join(MODULE_ROOT, 'android/src/main/java');

function resolveTipModule(platform) {
  const { modules } = runAutolinking('resolve', platform);
  return modules.find(({ packageName }) => packageName === 'tip-store');
}

function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true }).filter((file) => file.endsWith(extension));
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

describe('autolinking', () => {
  it('finds the iOS pod', () => {
    expect(resolveTipModule('apple').pods).toEqual([
      { podName: 'TipStore', podspecDir: SWIFT_ROOT },
    ]);
  });

  it('names a Swift class that exists', () => {
    const className = resolveTipModule('apple').modules[0].class;
    const source = readFileSync(path.join(SWIFT_ROOT, `${className}.swift`), 'utf8');
    expect(source).toContain(`public final class ${className}: Module {`);
  });

  it('finds the Android project', () => {
    expect(resolveTipModule('android').projects).toMatchObject([
      { sourceDir: path.join(MODULE_ROOT, 'android') },
    ]);
  });

  it('names a Kotlin class that exists', () => {
    const segments = resolveTipModule('android').projects[0].modules[0].classifier.split('.');
    const source = readFileSync(`${path.join(KOTLIN_ROOT, ...segments)}.kt`, 'utf8');
    expect(source).toContain(`package ${segments.slice(0, -1).join('.')}\n`);
    expect(source).toContain(`\nclass ${segments.at(-1)} : Module() {`);
  });
});

describe.each([
  { language: 'swift', root: SWIFT_ROOT, extension: '.swift' },
  { language: 'kotlin', root: KOTLIN_ROOT, extension: '.kt' },
])('the $language source', ({ language, root, extension }) => {
  const readSource = (file) => readFileSync(path.join(root, file), 'utf8');
  const moduleSource = readSource(listFiles(root, `TipStoreModule${extension}`)[0]);
  const adapterSource = readFileSync(
    path.join(PROJECT_ROOT, 'services/tips/nativeTipStore.ts'),
    'utf8',
  );
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
    parser = new Parser();
    parser.setLanguage(await Parser.Language.load(readFileSync(grammarPath)));
  });

  it.each(listFiles(root, extension))('parses: %s', (file) => {
    expect(parser.parse(readSource(file)).rootNode.toString()).not.toMatch(/\((ERROR|MISSING)/);
  });

  it('fails to parse with a brace removed', () => {
    const { rootNode } = parser.parse(moduleSource.replace('{', ''));
    expect(rootNode.toString()).toMatch(/\((ERROR|MISSING)/);
  });

  it('has the module name that the adapter requires', () => {
    const [moduleName] = listMatches(adapterSource, /requireOptionalNativeModule<\w+>\('(\w+)'\)/g);
    expect(moduleSource).toContain(`Name("${moduleName}")`);
  });

  it('defines exactly the functions that the adapter calls', () => {
    expect(listMatches(moduleSource, /AsyncFunction\("(\w+)"\)/g)).toEqual(
      listMatches(adapterSource, /nativeModule\.(\w+)\(/g),
    );
  });
});
