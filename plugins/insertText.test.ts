import { insertText } from './insertText';

describe('insertText', () => {
  it('inserts once, however often prebuild runs', () => {
    expect(insertText(insertText('a c', 'c', 'b '), 'c', 'b ')).toBe('a b c');
  });

  it('fails when the template has lost the anchor', () => {
    expect(() => insertText('a', 'c', 'b')).toThrow('has no "c"');
  });
});
