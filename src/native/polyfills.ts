// Globals that Hermes lacks. An entry point must import this module first.

// `TextDecoder`, for the backup parsers.
import '@bacons/text-decoder/install';
// `Intl.PluralRules`; without it i18next applies English rules to every language.
import 'intl-pluralrules';
// `crypto.getRandomValues`, for uuid.
import 'react-native-get-random-values';
