module.exports = {
  arrowParens: 'avoid',
  printWidth: 100,
  singleQuote: true,
  trailingComma: 'all',
  // Keeps each product on one line.
  overrides: [{ files: 'catalog.json', options: { printWidth: 200 } }],
};
