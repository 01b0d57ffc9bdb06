import {existsSync} from 'node:fs';
import {compileBytecode, findForbiddenSources} from './bundle';
import {withTestProject} from './testProject';

describe('findForbiddenSources', () => {
  it.each([
    'dev/demoPassword.ts',
    'test/platform/nodeFiles.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', path => {
    expect(findForbiddenSources([`/project/${path}`], '/project')).toEqual([
      `The bundle contains ${path}`,
    ]);
  });

  it.each(['__prelude__', '/dev/project/src/App.tsx', '/dev/project/node_modules/zod/dev/a.js'])(
    'accepts %s',
    path => {
      expect(findForbiddenSources([path], '/dev/project')).toEqual([]);
    },
  );
});

describe('compileBytecode', () => {
  function compileSource(source) {
    return withTestProject({'bundle.js': source}, directory => {
      compileBytecode(`${directory}/bundle.js`);
      return existsSync(`${directory}/bundle.js.hbc`);
    });
  }

  it('writes bytecode for supported syntax', () => {
    expect(compileSource('var total = 1 + 2;')).toBe(true);
  });

  it('throws for syntax that Hermes does not support', () => {
    expect(() => compileSource('with (Math) { max(1, 2); }')).toThrow(/with statement/);
  });
});
