// Stands in for native code, the sheet's slide and lists' measuring. The rest is real.
import 'react-native-gesture-handler/jestSetup';
import { listen as mockListen, phone as mockPhone, resetPhone } from './phone';

beforeEach(() => {
  resetPhone();
  globalThis.fetch = () => {
    throw new Error('A test must answer its own requests.');
  };
});

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
// expo-router's testing library forces this mock, which is incomplete.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./phone').phoneStorage,
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    executionEnvironment: 'bare',
    get expoConfig() {
      return {
        slug: 'app',
        scheme: 'sgcommute',
        version: '1.2.3',
        extra: mockPhone.settings,
      };
    },
  },
}));

// The router reads the launch link from Expo on iOS, and React Native on Android.
jest.mock('../../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: () => mockPhone.link,
}));
beforeEach(() => {
  require('react-native').Linking.getInitialURL = async () => mockPhone.link;
});

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///singapore.pmtiles' }),
    }),
  },
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.isOnline }),
  addNetworkStateListener: (listener) =>
    mockListen(mockPhone.networkListeners, listener),
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener: (event, listener) =>
      mockListen(
        event === 'focus'
          ? mockPhone.focusListeners
          : mockPhone.appStateListeners,
        listener,
      ),
  },
}));

// It has no layout to slide in, so it is in place at once.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useEffect } = require('react');
  const { ScrollView, View } = require('react-native');
  return {
    __esModule: true,
    default: function BottomSheet({ children, onChange }) {
      useEffect(() => onChange(0));
      return <View testID="sheet">{children}</View>;
    },
    BottomSheetScrollView: ScrollView,
  };
});

// A list 600 pt high, with rows of 100 pt.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(600),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(100),
  };
});
