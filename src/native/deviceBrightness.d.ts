declare module 'react-native-device-brightness' {
  const DeviceBrightness: {
    /** From 0 to 1. On Android, -1 returns the window to the system's brightness. */
    setBrightnessLevel(level: number): void;
    getBrightnessLevel(): Promise<number>;
    /** Android only. */
    getSystemBrightnessLevel(): Promise<number>;
  };
  export default DeviceBrightness;
}
