// Stands in for native code only. Everything above it is the real app.
import 'react-native-gesture-handler/jestSetup';
import { phone as mockPhone, resetPhone } from './phone';

beforeEach(() => {
  resetPhone();
  globalThis.fetch = () => {
    throw new Error('A test must answer its own requests.');
  };
});

const mockListen = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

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

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => mockPhone.isLocationOn,
  getForegroundPermissionsAsync: async () => mockPhone.permission,
  requestForegroundPermissionsAsync: async () =>
    (mockPhone.permission = mockPhone.permissionAnswer),
  getLastKnownPositionAsync: async () =>
    mockPhone.lastKnownPosition && { coords: mockPhone.lastKnownPosition },
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      if (mockPhone.position) resolve({ coords: mockPhone.position });
    }),
  watchPositionAsync: async (_, listener) =>
    mockListen(mockPhone.positionListeners, listener),
}));

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    Map: function Map({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ getZoom: async () => 14 }));
      if (mockPhone.isMapBroken) throw new Error('No graphics');
      return <View testID="native-map" {...props} />;
    },
    GeoJSONSource: (props) => <View testID="map-markers" {...props} />,
    Camera: () => null,
    Layer: () => null,
    TransformRequestManager: {
      addHeader: ({ name, value }) => (mockPhone.mapHeaders[name] = value),
    },
    OfflineManager: {
      clearAmbientCache: async () => void mockPhone.tileCacheClears++,
    },
  };
});

jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView, View } = require('react-native');
  return {
    __esModule: true,
    default: ({ children }) => <View testID="sheet">{children}</View>,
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
