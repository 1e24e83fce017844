// Only Android needs a special view above the views that have gestures.
export { View as GestureRoot } from 'react-native';
