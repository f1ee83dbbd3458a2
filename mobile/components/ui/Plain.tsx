// For what a screen draws by the dozen. On a phone these are the usual components; see the web twin.
// One that holds an absolutely placed child needs `position: 'relative'` in its style.
export { Text as PlainText, View as PlainView } from 'react-native';
