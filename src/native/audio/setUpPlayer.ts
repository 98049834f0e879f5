import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
} from 'react-native-track-player';

/**
 * Android 12 forbids entering the foreground state from the background, so the service
 * must stay in it while a live stream reconnects after an adhan.
 */
const FOREGROUND_GRACE_PERIOD_SEC = 20;

/** On Android, rejects while the app is in the background. Safe to repeat. */
export async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    iosCategory: IOSCategory.Playback,
    // With automatic handling, Android reports no interruption, and stays silent
    // whenever it is refused the audio focus.
    autoHandleInterruptions: false,
  }).catch((error: { code?: string }) => {
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  });

  await TrackPlayer.updateOptions({
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.Stop,
      Capability.SeekTo,
    ],
    compactCapabilities: [Capability.Play, Capability.Pause],
    progressUpdateEventInterval: 1,
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
      stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SEC,
    },
  });
}
