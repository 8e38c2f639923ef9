import Constants from 'expo-constants';

/** The emulators answer at the address that the app was loaded from. */
export const gatewayUrl = () => new URL(`http://${Constants.expoConfig?.hostUri}`);
