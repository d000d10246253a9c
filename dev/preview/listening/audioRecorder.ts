import type {
  AudioRecorder,
  RecordingProgress,
} from '@akin/app/src/services/capabilities/audioRecorder';
import encodeWav from 'audiobuffer-to-wav';

const PROGRESS_INTERVAL_MS = 100;
const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  autoGainControl: false,
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
};

/** Starts recording. The returned function stops and resolves to a WAV file, since the app imports no WebM. */
async function startCapture(
  onProgress: (progress: RecordingProgress) => void,
): Promise<() => Promise<Blob>> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: UNPROCESSED_AUDIO,
  });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  new MediaStreamAudioSourceNode(context, { mediaStream }).connect(analyser);
  const recorder = new MediaRecorder(mediaStream);
  const recording = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();

  const startMs = performance.now();
  const samples = new Float32Array(analyser.fftSize);
  const progressTimer = window.setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onProgress({
      durationMs: performance.now() - startMs,
      levelDb: 20 * Math.log10(Math.max(...samples.map(Math.abs))),
    });
  }, PROGRESS_INTERVAL_MS);

  return async () => {
    window.clearInterval(progressTimer);
    recorder.stop();
    mediaStream.getTracks().forEach(track => track.stop());
    try {
      const encodedAudio = await (await recording).arrayBuffer();
      return new Blob([encodeWav(await context.decodeAudioData(encodedAudio))]);
    } finally {
      await context.close();
    }
  };
}

export function createBrowserAudioRecorder(): AudioRecorder {
  let stopCapture: () => Promise<Blob>;
  let takeUri = '';
  return {
    async start(onProgress) {
      URL.revokeObjectURL(takeUri);
      stopCapture = await startCapture(onProgress);
    },
    async stop() {
      takeUri = URL.createObjectURL(await stopCapture());
      return takeUri;
    },
    async copyTake() {
      const response = await fetch(takeUri);
      return URL.createObjectURL(await response.blob());
    },
    deleteTake: async () => URL.revokeObjectURL(takeUri),
  };
}
