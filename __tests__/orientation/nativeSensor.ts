// Stands in for the native half of react-native-sensors, as read from its Java
// and Objective-C. The library's own JavaScript runs on top. Import this first.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const nativeSensor = {
  present: true,
  running: false,
  intervalMs: 0,
  intervalAtStartMs: 0,
  emit(event) {
    if (nativeSensor.running) {
      DeviceEventEmitter.emit('RNSensorsOrientation', event);
    }
  },
};

NativeModules.RNSensorsOrientation = {
  isAvailable: () =>
    nativeSensor.present
      ? Promise.resolve(null)
      : Promise.reject(new Error('No RNSensorsOrientation found')),
  setUpdateInterval(intervalMs) {
    nativeSensor.intervalMs = intervalMs;
  },
  startUpdates() {
    nativeSensor.running = true;
    nativeSensor.intervalAtStartMs = nativeSensor.intervalMs;
  },
  stopUpdates() {
    nativeSensor.running = false;
  },
  addListener() {},
  removeListeners() {},
};
