module.exports = {
  arrowParens: 'avoid',
  plugins: ['prettier-plugin-organize-imports'],
  printWidth: 100,
  semi: false,
  singleQuote: true,
  trailingComma: 'all',
}
