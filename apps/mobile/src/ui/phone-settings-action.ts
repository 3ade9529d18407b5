import { Linking } from 'react-native';

/** For a Banner about a denied permission. */
export const PHONE_SETTINGS_ACTION = {
  label: 'Open phone settings',
  onPress: () => void Linking.openSettings(),
};
