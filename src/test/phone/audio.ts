// The part of expo-audio that the app uses. As on a phone, a recording is playable only once it has been stopped.
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

export const system = { granted: true, mode: {}, recorder: null, player: null };

export { RecordingPresets } from "expo-audio/src/RecordingConstants";
export const requestRecordingPermissionsAsync = async () => ({ granted: system.granted });
export const setAudioModeAsync = async (mode) => void (system.mode = mode);

class AudioRecorder {
  isRecording = false;
  durationMillis = 0;
  released = false;

  constructor(options) {
    this.options = options;
    const root = options.directory === "document" ? Paths.document : Paths.cache;
    this.uri = new File(root, Platform.OS === "ios" ? "ExpoAudio" : "Audio", `recording${options.extension}`).uri;
    system.recorder = this;
  }
  async prepareToRecordAsync() {
    new File(this.uri).create({ intermediates: true });
    new File(this.uri).write("unplayable");
  }
  record() {
    if (Platform.OS === "ios" && !system.mode.allowsRecording) throw new Error("Recording is not allowed");
    this.isRecording = true;
  }
  pause() {
    this.isRecording = false;
  }
  async stop() {
    if (this.released) throw new Error("The recorder has been released");
    new File(this.uri).write("playable");
    Object.assign(this, { isRecording: false, durationMillis: 0 });
  }
  getStatus() {
    return { durationMillis: this.durationMillis };
  }
  addListener(_event, listener) {
    this.emit = listener;
    return { remove() {} };
  }
  release() {
    this.released = true;
  }
}

export const AudioModule = { AudioRecorder };

export function useAudioPlayer(url) {
  if (system.player?.url !== url) {
    system.player = { url, currentTime: 0, duration: 4, play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  }
  return system.player;
}

export const useAudioPlayerStatus = ({ currentTime, duration }) => ({ playing: false, currentTime, duration });
