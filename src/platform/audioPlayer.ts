import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";

/** A player that lives as long as its component. `durationMs` is 0 while the file has not told its length. */
export function usePlayback(url: string) {
  const player = useAudioPlayer(url, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  return {
    playing: status.playing,
    failed: Boolean(status.error),
    positionMs: status.currentTime * 1000,
    durationMs: status.duration * 1000,
    async play() {
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: "doNotMix" });
      // A phone's player stays at the end of what it has finished.
      if (player.duration > 0 && player.currentTime >= player.duration - 0.1) await player.seekTo(0);
      player.play();
    },
    pause: () => player.pause(),
    seek: (ms: number) => player.seekTo(ms / 1000)
  };
}
