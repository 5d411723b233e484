// The native side of react-native-watch-connectivity. Its JavaScript runs unchanged on top.
import { DeviceEventEmitter, NativeModules } from "react-native";

export const link = {};

const nativeModule = {
  getIsWatchAppInstalled: async () => link.installed,
  updateApplicationContext(context) {
    link.sent.push(context);
    link.onSend?.(context);
  },
  getQueuedUserInfo: async () => Object.fromEntries(link.missed.splice(0).entries()),
  dequeueUserInfo() {},
  addListener() {},
  removeListeners() {},
};

export function linkWatchLibrary() {
  NativeModules.WatchConnectivity = nativeModule;
}

export function unpairWatch() {
  link.stop?.();
  Object.assign(link, { installed: true, sent: [], missed: [], onSend: null, stop: null });
  if (NativeModules.WatchConnectivity) delete NativeModules.WatchConnectivity;
}

export function emitFromWatch(event, payload) {
  DeviceEventEmitter.emit(event, payload);
}
