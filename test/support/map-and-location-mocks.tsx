// Stands in for the native map and location service.
import { listen as mockListen, phone as mockPhone } from './phone';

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
