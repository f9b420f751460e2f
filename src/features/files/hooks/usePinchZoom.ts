import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const MAX_ZOOM = 4;

/** Scales a view while two fingers pinch it, then reports the factor so that the layout can take over. */
export function usePinchZoom(
  zoom: number,
  onPinchEnd: (factor: number, focalX: number, focalY: number) => void,
) {
  const factor = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      focalPoint.set({ x: focalX, y: focalY });
    })
    .onUpdate(({ scale }) => {
      factor.set(Math.min(Math.max(scale, 1 / zoom), MAX_ZOOM / zoom));
    })
    .onEnd(() => {
      scheduleOnRN(onPinchEnd, factor.get(), focalPoint.get().x, focalPoint.get().y);
      factor.set(1);
    });

  const pinchStyle = useAnimatedStyle(() => ({
    transformOrigin: [focalPoint.get().x, focalPoint.get().y, 0],
    transform: [{ scale: factor.get() }],
  }));

  return { pinchGesture, pinchStyle };
}
