import notifee from '@notifee/react-native';
import TrackPlayer from 'react-native-track-player';

async function completeTask(): Promise<void> {}

/**
 * Both libraries require a registered task. Neither has work to do: the audio player
 * and the clock subscribe to the playback service's events once, in this same runtime,
 * whereas Android runs the task again on each start of the service.
 */
export function registerBackgroundTasks(): void {
  TrackPlayer.registerPlaybackService(() => completeTask);
  notifee.onBackgroundEvent(completeTask);
}
