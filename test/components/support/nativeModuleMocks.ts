// Replaces only what needs native code. Libraries that ship a mock use their own.
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest"),
);

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => ({
  __esModule: true,
  default: "WebView",
  WebView: "WebView",
}));
jest.mock("@/src/components/reader/dom/DomPage", () => "DomPage");

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => jest.requireActual("node:crypto").randomBytes(count),
}));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(async () => [
    { identifier: "es-voice", name: "Spanish voice", language: "es-ES" },
  ]),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

jest.mock("expo-audio", () => {
  const permission = { granted: true, status: "granted", canAskAgain: true };
  const recorder = {
    uri: "file:///cache/recording.m4a",
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: jest.fn(() => ({ metering: -20, durationMillis: 0 })),
  };
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => ({}),
    setAudioModeAsync: jest.fn(async () => {}),
    getRecordingPermissionsAsync: jest.fn(async () => permission),
    requestRecordingPermissionsAsync: jest.fn(async () => permission),
  };
});

jest.mock("expo-video", () => {
  const player = {
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  return { VideoView: "VideoView", useVideoPlayer: () => player };
});

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => "reminder"),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
