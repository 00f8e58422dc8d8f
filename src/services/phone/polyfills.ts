// What Hermes lacks: random bytes for ids, TextDecoder for Firebase, and plural rules for i18next.
import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';
