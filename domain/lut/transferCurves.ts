import type {LogProfile} from 'bothways-recorder';

/** Converts one channel between a signal and scene-linear light, in which middle grey is 0.18 and diffuse white is 1. */
type TransferCurve = {
  encode(linear: number): number;
  decode(signal: number): number;
};

/** The symbols are those of the Apple Log Profile white paper. */
function createAppleLogCurve(): TransferCurve {
  const r0 = -0.05641088;
  const rt = 0.01;
  const c = 47.28711236;
  const beta = 0.00964052;
  const gamma = 0.08550479;
  const delta = 0.69336945;
  const pt = c * (rt - r0) ** 2;
  return {
    encode: linear =>
      linear < rt
        ? c * Math.max(linear - r0, 0) ** 2
        : gamma * Math.log2(linear + beta) + delta,
    decode: signal =>
      signal < pt
        ? Math.sqrt(Math.max(signal, 0) / c) + r0
        : 2 ** ((signal - delta) / gamma) - beta,
  };
}

/** The OETF of ITU-R BT.2100, scaled so that diffuse white is at a signal of 0.75, as in ITU-R BT.2408. */
function createHlgCurve(): TransferCurve {
  const a = 0.17883277;
  const b = 0.28466892;
  const c = 0.55991073;
  const invertOetf = (signal: number): number =>
    signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - c) / a) + b) / 12;
  const diffuseWhite = invertOetf(0.75);
  return {
    encode(linear) {
      const light = Math.max(linear, 0) * diffuseWhite;
      return light <= 1 / 12
        ? Math.sqrt(3 * light)
        : a * Math.log(12 * light - b) + c;
    },
    decode: signal => invertOetf(signal) / diffuseWhite,
  };
}

export const LOG_CURVES: Record<LogProfile, TransferCurve> = {
  appleLog: createAppleLogCurve(),
  hlg: createHlgCurve(),
};

/** The linear value above which highlights are compressed. */
const KNEE = 0.5;
const HEADROOM = 1 - KNEE;
/** The linear value of an Apple Log signal of 1. */
const PEAK_LINEAR = 12;

/** The OETF of ITU-R BT.709, after a Reinhard roll-off that approaches white and does not clip. */
export const BT709_CURVE: TransferCurve = {
  encode(linear) {
    if (linear < 0.018) {
      return linear > 0 ? 4.5 * linear : 0;
    }
    const excess = linear - KNEE;
    const light =
      excess > 0 ? KNEE + (HEADROOM * excess) / (HEADROOM + excess) : linear;
    return 1.099 * light ** 0.45 - 0.099;
  },
  decode(signal) {
    if (signal < 0.081) {
      return signal / 4.5;
    }
    const light = ((signal + 0.099) / 1.099) ** (1 / 0.45);
    const excess = light - KNEE;
    return excess > 0
      ? Math.min(
          KNEE + (HEADROOM * excess) / Math.max(HEADROOM - excess, 0),
          PEAK_LINEAR,
        )
      : light;
  },
};
