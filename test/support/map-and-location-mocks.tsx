// Stands in for the native map and location service.
import { listen as mockListen, phone as mockPhone } from './phone';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => mockPhone.isLocationOn,
  getForegroundPermissionsAsync: async () => mockPhone.permission,
  requestForegroundPermissionsAsync: async () => {
    mockPhone.permissionRequests++;
    return (mockPhone.permission = mockPhone.permissionAnswer);
  },
  getLastKnownPositionAsync: async () =>
    mockPhone.lastKnownPosition && { coords: mockPhone.lastKnownPosition },
  getCurrentPositionAsync: () =>
    new Promise((resolve, reject) => {
      if (!mockPhone.hasPlayServices)
        reject({ code: 'ERR_LOCATION_REQUEST_REJECTED' });
      else if (mockPhone.position) resolve({ coords: mockPhone.position });
    }),
  watchPositionAsync: async (_, listener) =>
    mockListen(mockPhone.positionListeners, listener),
}));

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useEffect, useEffectEvent } = require('react');
  const { View } = require('react-native');
  return {
    Map: function Map(props) {
      const reportLoad = useEffectEvent(props.onDidFinishLoadingStyle);
      useEffect(() => reportLoad(), []);
      if (mockPhone.isMapBroken) throw new Error('No graphics');
      return <View testID="native-map" {...props} />;
    },
    Camera: (props) => <View testID="native-camera" {...props} />,
    Marker: (props) => <View testID="native-marker" {...props} />,
    GeoJSONSource: (props) => <View testID="native-source" {...props} />,
    Layer: (props) => <View testID="native-layer" {...props} />,
    TransformRequestManager: {
      addHeader: ({ name, value }) => (mockPhone.mapHeaders[name] = value),
    },
    OfflineManager: {
      clearAmbientCache: async () => void mockPhone.tileCacheClears++,
    },
  };
});
