// Importing this takes away the parts of Intl that Node has and phones lack.
for (const part of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter']) {
  Reflect.deleteProperty(Intl, part);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl, 'DateTimeFormat');
