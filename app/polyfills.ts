// Hermes has neither `crypto.getRandomValues`, which uuid needs, nor `Intl.PluralRules`, which react-intl needs.
// A locale other than exactly `en` also needs a polyfill of `Intl.Locale`.
import 'react-native-get-random-values';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
