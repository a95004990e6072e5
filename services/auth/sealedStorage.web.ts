// A browser has no keychain, and a key stored beside the session would protect nothing.
export { default as sealedStorage } from '@react-native-async-storage/async-storage';
