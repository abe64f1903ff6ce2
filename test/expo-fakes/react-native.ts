/** What the adapters use of React Native. Only the contract tests need it: jest-expo loads the real package. */
export const Platform = { OS: process.env.EXPO_OS };

export const Linking = { openSettings: async () => {} };
