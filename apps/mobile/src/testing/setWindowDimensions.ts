import { Dimensions } from 'react-native';

/** Call it before rendering. */
export function setWindowDimensions(overrides: { width?: number; fontScale?: number }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...overrides } });
}
