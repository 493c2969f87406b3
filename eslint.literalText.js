// Rejects English text in the code that a traveller sees. See docs/languages.md.

const TEXT_NAME =
  '/^(?!enterKeyHint).*(label|title|message|hint|placeholder|overline)$/i';
// Neither a key, such as `common.back`, nor an acronym, such as UPI.
const HAS_WORD = '/(^|[^\\w.])[A-Za-z][a-z]+($|[^\\w.]|\\.($|\\s))/';
const CAPITALIZED_PHRASE = "/^[A-Z][a-z']+[,.:]? /";
const NOT_FOR_PROGRAMMERS =
  ':not(NewExpression *, CallExpression[callee.object.name="console"] *)';

const textValue = `:matches(JSXAttribute[name.name=${TEXT_NAME}], Property[key.name=${TEXT_NAME}])`;
const renderedValue = `:matches(${textValue}, JSXElement, JSXFragment) > JSXExpressionContainer`;
const parent = `:matches(${textValue}, ${renderedValue})`;
const branch = `${parent} > :matches(ConditionalExpression, LogicalExpression)`;
const templateWithWord = `TemplateLiteral > TemplateElement[value.cooked=${HAS_WORD}]`;

const selectors = [
  `JSXText[value=${HAS_WORD}]`,
  `:matches(${parent}, ${branch}) > Literal[raw=/^['"]/][value=${HAS_WORD}]`,
  `:matches(${parent}, ${branch}) > ${templateWithWord}`,
  `Literal[value=${CAPITALIZED_PHRASE}]${NOT_FOR_PROGRAMMERS}`,
  `TemplateElement[value.cooked=${CAPITALIZED_PHRASE}]${NOT_FOR_PROGRAMMERS}`,
  'CallExpression[callee.name="formatCount"]',
];

module.exports = {
  files: ['src/{components,hooks,screens}/**/*.{ts,tsx}'],
  ignores: [
    'src/screens/staff/**',
    // Only staff screens use these.
    'src/components/{editor,media,operations}/**',
    'src/components/forms/DateRangeFields.tsx',
    'src/hooks/forms/useMediaUpload.ts',
  ],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: `:matches(${selectors.join(', ')})`,
        message: "Translate a traveller's text with t('feature.key').",
      },
      {
        selector: 'CallExpression[callee.name="t"]:not(:function *)',
        message: 't() at module level keeps the language of the launch.',
      },
    ],
  },
};
