import resolveConfig from 'tailwindcss/resolveConfig';

test('gives no border color class a border width on a phone', () => {
  jest.replaceProperty(process, 'env', { NATIVEWIND_OS: 'ios' });

  const { theme } = resolveConfig(jest.requireActual('../tailwind.config'));

  expect(Object.keys(theme.colors).filter((name) => theme.borderWidth[name])).toEqual([]);
});
