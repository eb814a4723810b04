import { findNetworkApis } from './support/networkUsage';

describe('findNetworkApis', () => {
  it.each([
    ['fetch(url);', 'fetch'],
    ["globalThis['fetch'](url);", 'fetch'],
    ['const view = <View onLayout={() => new WebSocket(url)} />;', 'WebSocket'],
    ["import * as files from 'expo-file-system/legacy';", 'expo-file-system/legacy'],
  ])('detects %s', (sourceText, expectedApi) => {
    expect(findNetworkApis('module.tsx', sourceText)).toEqual([expectedApi]);
  });

  it('ignores comments', () => {
    expect(findNetworkApis('module.ts', '// fetch(url)\nplayNote();')).toEqual([]);
  });
});
