export type Microphone = {
  name: string;
  sampleRate: number;
  /** Discards the buffered samples. While `isBuffering` is false, none are kept. */
  setBuffering(isBuffering: boolean): void;
  /** Removes mono samples from the buffer, and pads with silence if it has too few. */
  readSamples(sampleCount: number): Float32Array;
  /** The largest amplitude since the previous call. */
  readPeak(): number;
  close(): void;
};

const TONE = {sampleRate: 48_000, frequencyHz: 220, amplitude: 0.12};

export function createToneMicrophone(): Microphone {
  const {sampleRate, frequencyHz, amplitude} = TONE;
  const radiansPerSample = (2 * Math.PI * frequencyHz) / sampleRate;
  let sampleIndex = 0;
  return {
    name: 'Built-in microphone',
    sampleRate,
    setBuffering() {},
    readSamples: sampleCount =>
      Float32Array.from(
        {length: sampleCount},
        () => amplitude * Math.sin(radiansPerSample * sampleIndex++),
      ),
    readPeak: () => amplitude,
    close() {},
  };
}

export async function openMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {echoCancellation: false, noiseSuppression: false},
  });
  const track = stream.getAudioTracks()[0]!;
  let buffer: number[] | null = null;
  let peak = 0;

  // The queue holds 10 s, so that a busy main thread loses no audio.
  const processor = new MediaStreamTrackProcessor({track, maxBufferSize: 1000});
  void processor.readable.pipeTo(
    new WritableStream({
      write(data) {
        const samples = new Float32Array(data.numberOfFrames);
        data.copyTo(samples, {planeIndex: 0, format: 'f32-planar'});
        data.close();
        peak = Math.max(peak, ...samples.map(Math.abs));
        buffer?.push(...samples);
      },
    }),
  );

  return {
    name: track.label,
    sampleRate: track.getSettings().sampleRate!,
    setBuffering(isBuffering) {
      buffer = isBuffering ? [] : null;
    },
    readSamples(sampleCount) {
      const samples = new Float32Array(sampleCount);
      samples.set(buffer?.splice(0, sampleCount) ?? []);
      return samples;
    },
    readPeak() {
      const result = peak;
      peak = 0;
      return result;
    },
    close: () => track.stop(),
  };
}
