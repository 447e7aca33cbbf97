import fc from 'fast-check';

const FRAGMENTS = [...'09,.;:"\'-e\t\n\0[]{}()', '', 'null', '1e999', '९', '\ud83d', '__proto__'];

/** A fast-check arbitrary of `text` with one to four short ranges replaced. */
export function createMutationArbitrary(text) {
  const editArbitrary = fc.record({
    index: fc.nat(text.length),
    length: fc.nat(6),
    fragment: fc.constantFrom(...FRAGMENTS),
  });
  const applyEdit = (current, { index, length, fragment }) =>
    current.slice(0, index) + fragment + current.slice(index + length);
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 4 })
    .map((edits) => edits.reduce(applyEdit, text));
}
