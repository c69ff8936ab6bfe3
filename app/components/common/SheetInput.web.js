// The bottom sheet's own input throws on blur in a browser, where there is no keyboard to make room for anyway.
export { TextInput as default } from 'react-native';
