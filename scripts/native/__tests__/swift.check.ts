import { readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listFiles } from '../repository';

const SWIFT_FILES = listFiles('modules', '.swift').map((file) => [
  path.basename(file),
  readFileSync(file, 'utf8'),
]);

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findErrorLines(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

const findSyntaxErrors = (source) => findErrorLines(parse('swift', source).root());

test.each(SWIFT_FILES)('%s has no syntax error', (_fileName, source) => {
  expect(findSyntaxErrors(source)).toEqual([]);
});

test.each(['func ring( {}', 'struct Alarm { let hour: Int', 'let hour = max(1, 2'])(
  'the parser rejects `%s`',
  (source) => {
    expect(findSyntaxErrors(source)).not.toEqual([]);
  },
);

test.each(SWIFT_FILES.filter(([, source]) => /^import (AlarmKit|AppIntents)$/m.test(source)))(
  'every type in %s requires iOS 26.1',
  (_fileName, source) => {
    // The grammar has this one node kind for classes, structs, enums and extensions.
    const types = parse('swift', source)
      .root()
      .findAll({ rule: { kind: 'class_declaration' } });

    const firstLines = types.map((node) => node.text().split('\n')[0]);

    expect(new Set(firstLines)).toEqual(new Set(['@available(iOS 26.1, *)']));
  },
);
