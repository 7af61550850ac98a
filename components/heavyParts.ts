// The parts that bring the gesture, animation and chart libraries with them. Reach them through
// `useHeavyParts`: importing this file would put those libraries on the start path.
export { BarsChart } from './stats/BarsChart';
export { Sheet } from './ui/Sheet';
export { SwipeToDelete } from './ui/SwipeToDelete';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
