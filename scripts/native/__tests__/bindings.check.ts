import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Lang, parse } from '@ast-grep/napi';

import { listFiles } from '../repository';

function readModuleFile(fileName) {
  const [file] = listFiles('modules', `${path.sep}${fileName}`);
  return readFileSync(file, 'utf8');
}

function readBindingMemberNames(moduleName) {
  const root = parse(Lang.TypeScript, readModuleFile(`${moduleName}.types.ts`)).root();
  const members = root.find(`interface ${moduleName}Binding { $$$ }`).field('body').children();
  // Every Expo module inherits addListener.
  return members
    .flatMap((member) => member.field('name')?.text() ?? [])
    .filter((name) => name !== 'addListener');
}

describe.each([
  ['BackupExclusion', 'swift'],
  ['FrameReader', 'kt'],
  ['FrameReader', 'swift'],
  ['SystemAlarm', 'kt'],
  ['SystemAlarm', 'swift'],
])('%sModule.%s', (moduleName, extension) => {
  const source = readModuleFile(`${moduleName}Module.${extension}`);

  test('registers the name that TypeScript requires', () => {
    const [, registeredName] = source.match(/\bName\("(\w+)"\)/);

    expect(readModuleFile(`${moduleName}.ts`)).toContain(`('${registeredName}')`);
  });

  test('defines exactly the members of the TypeScript binding', () => {
    const definedNames = [...source.matchAll(/Function(?:<.+>)?\("(\w+)"\)/g)].map(([, name]) => name);

    expect(definedNames.sort()).toEqual(readBindingMemberNames(moduleName).sort());
  });
});
