interface SinePartial {
  /** The frequency as a multiple of the note's fundamental. */
  ratio: number;
  gain: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySeconds: number;
}

/** A timbre for additive synthesis. */
export interface Instrument {
  partials: SinePartial[];
  attackSeconds: number;
  /** How long the sound takes to fade after the note's written length. */
  releaseSeconds: number;
  /** The peak pitch deviation as a fraction of the frequency. */
  vibratoDepth: number;
}

export const BAMBOO: Instrument = {
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.3 },
    { ratio: 2, gain: 0.22, decaySeconds: 0.16 },
    { ratio: 2.76, gain: 0.4, decaySeconds: 0.025 },
    { ratio: 4, gain: 0.25, decaySeconds: 0.05 },
  ],
  attackSeconds: 0.003,
  releaseSeconds: 0.22,
  vibratoDepth: 0,
};

export const FLUTE: Instrument = {
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 3 },
    { ratio: 2, gain: 0.32, decaySeconds: 2 },
    { ratio: 3, gain: 0.12, decaySeconds: 1 },
  ],
  attackSeconds: 0.045,
  releaseSeconds: 0.05,
  vibratoDepth: 0.004,
};

export const HARP: Instrument = {
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.45 },
    { ratio: 2, gain: 0.45, decaySeconds: 0.22 },
    { ratio: 3, gain: 0.22, decaySeconds: 0.12 },
    { ratio: 4, gain: 0.1, decaySeconds: 0.07 },
  ],
  attackSeconds: 0.005,
  releaseSeconds: 0.22,
  vibratoDepth: 0,
};

export const BELL: Instrument = {
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.6 },
    // Beats slowly against the fundamental, as a cast bell does.
    { ratio: 1.003, gain: 0.2, decaySeconds: 0.6 },
    { ratio: 2, gain: 0.35, decaySeconds: 0.35 },
    { ratio: 3.01, gain: 0.3, decaySeconds: 0.18 },
  ],
  attackSeconds: 0.003,
  releaseSeconds: 0.29,
  vibratoDepth: 0,
};

export const TRUMPET: Instrument = {
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.5 },
    { ratio: 2, gain: 0.6, decaySeconds: 0.4 },
    { ratio: 3, gain: 0.45, decaySeconds: 0.3 },
    { ratio: 4, gain: 0.2, decaySeconds: 0.2 },
    { ratio: 5, gain: 0.1, decaySeconds: 0.15 },
  ],
  attackSeconds: 0.025,
  releaseSeconds: 0.012,
  vibratoDepth: 0.002,
};
