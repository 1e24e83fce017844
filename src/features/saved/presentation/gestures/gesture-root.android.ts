// Android's gestures need this native view above the list from the start.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
