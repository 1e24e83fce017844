// Android's gestures need this native view above the list from the start. The
// library's own entry would load all of the library, and Reanimated, at launch.
export { default as GestureRoot } from 'react-native-gesture-handler/src/specs/RNGestureHandlerRootViewNativeComponent';
