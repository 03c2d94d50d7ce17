export { renderRouter } from 'expo-router/testing-library';

// That import installs Reanimated's mock, which lacks some hooks and does not mark worklets.
jest.dontMock('react-native-reanimated');
