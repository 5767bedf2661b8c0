import path from 'node:path';

import { createStandardText, splitParagraphs } from '../licenseText';
import { listShippedPackages } from '../shippedPackages';

describe('listShippedPackages', () => {
  const packageNames = listShippedPackages(path.resolve(__dirname, '../../..')).map(({ name }) => name);

  it('includes direct and transitive runtime dependencies', () => {
    expect(packageNames).toEqual(expect.arrayContaining(['zustand', 'expo-modules-core', '@babel/runtime']));
  });

  it.each(['jest', '@expo/cli', '@babel/core'])('omits the tool %s', (name) => {
    expect(packageNames).not.toContain(name);
  });
});

test('splitParagraphs joins hard-wrapped lines', () => {
  expect(splitParagraphs('One\r\n  two\r\n\r\nThree\n')).toEqual(['One two', 'Three']);
});

describe('createStandardText', () => {
  it('replaces the sample copyright notice', () => {
    const text = createStandardText('MIT', 'Copyright (c) Example Ltd');

    expect(text.match(/^Copyright.*/gm)).toEqual(['Copyright (c) Example Ltd']);
  });

  it('throws for an unknown licence identifier', () => {
    expect(() => createStandardText('Custom', '')).toThrow('received "Custom"');
  });
});
