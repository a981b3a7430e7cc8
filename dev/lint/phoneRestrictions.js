const MISSING_ON_HERMES = 'Hermes lacks this API.';
const USE_FORMATTER = "Use the locale's formatter or collator.";

const HERMES_PROPERTY_RESTRICTIONS = [
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: MISSING_ON_HERMES,
  })),
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy', message: MISSING_ON_HERMES })),
  ...['throwIfAborted', 'toSorted'].map((property) => ({ property, message: MISSING_ON_HERMES })),
  ...['localeCompare', 'toLocaleDateString', 'toLocaleString', 'toLocaleTimeString'].map((property) => ({
    property,
    message: USE_FORMATTER,
  })),
];

/** Names of the props and options that users read or hear. */
const TEXT_NAME =
  '/^(aria-label|aria-valuetext|accessibilityHint|description|placeholder|subtitle|label|message|title|.+(Label|Message|Title))$/';
const TEXT_LITERAL =
  ':matches(Literal[raw=/^[\'"].*\\p{L}/u], TemplateLiteral:has(> TemplateElement[value.raw=/\\p{L}/u]))';
const TEXT_POSITIONS = [
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  'JSXElement > JSXExpressionContainer',
  `Property[key.name=${TEXT_NAME}]`,
];

const SYNTAX_RESTRICTIONS = [
  ...[
    'JSXText[value=/\\p{L}/u]',
    ...TEXT_POSITIONS.flatMap((position) => [
      `${position} > ${TEXT_LITERAL}`,
      `${position} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
    ]),
  ].map((selector) => ({ selector, message: 'Interface text belongs in locales/.' })),
  {
    selector:
      'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/]',
    message: 'Physical sides do not mirror. Use start and end.',
  },
  {
    selector: 'ObjectExpression > Property[key.name="fontWeight"]',
    message: 'Each weight of a bundled font is its own family. Use a text variant.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Shipped code is written for the phone. dev/preview makes up the difference.',
  },
];

module.exports = { HERMES_PROPERTY_RESTRICTIONS, SYNTAX_RESTRICTIONS };
