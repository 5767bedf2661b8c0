import { createSignature, matchesAnySignature } from '../signature';

const EMBEDDING = new Float32Array(128).fill(1);

/** Mixes EMBEDDING with an orthogonal vector of alternating signs. */
function createEmbeddingAtCosine(cosine: number) {
  return EMBEDDING.map((_, index) => cosine + (-1) ** index * Math.sqrt(1 - cosine ** 2));
}

test('matches at a cosine similarity of exactly 0.8', () => {
  expect(matchesAnySignature([4, 3], [[1, 0]])).toBe(true);
});

test('does not match at a cosine similarity of 0.799', () => {
  expect(matchesAnySignature([0.799, Math.sqrt(1 - 0.799 ** 2)], [[1, 0]])).toBe(false);
});

test('matches when only one of several references is similar', () => {
  expect(
    matchesAnySignature(
      [1, 0],
      [
        [0, 1],
        [1, 0],
      ],
    ),
  ).toBe(true);
});

test.each([
  [0.95, true],
  [0.94, false],
  [0.8, false],
])('embeddings at cosine %d give matching signatures: %s', (cosine, expected) => {
  const signature = createSignature(createEmbeddingAtCosine(cosine));

  expect(matchesAnySignature(signature, [createSignature(EMBEDDING)])).toBe(expected);
});

test("a signature does not depend on the embedding's magnitude", () => {
  expect(createSignature(EMBEDDING.map((value) => 4 * value))).toEqual(createSignature(EMBEDDING));
});
