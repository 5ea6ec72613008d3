import { MAX_TEXT_LENGTH, validateLength } from './limits';

test('a text past the limit gets a message that names the limit', () => {
  expect(validateLength('a'.repeat(10_001), MAX_TEXT_LENGTH)).toBe(
    'Use 10,000 characters or fewer.',
  );
});

test('a character outside the basic plane counts once', () => {
  expect(validateLength('🔧'.repeat(200), 200)).toBeUndefined();
});
