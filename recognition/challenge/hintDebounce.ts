import type { HintId } from './verdict';

const HINT_DEBOUNCE_MS = 800;

interface HintState {
  displayedHint: HintId | null;
  /** Capture time of the first of the consecutive frames that disagree with `displayedHint`. */
  outdatedSinceMs: number | null;
}

export const INITIAL_HINT_STATE: HintState = { displayedHint: null, outdatedSinceMs: null };

/** Replaces the displayed hint once every frame for HINT_DEBOUNCE_MS has disagreed with it. */
export function debounceHint(state: HintState, measuredHint: HintId | null, capturedAtMs: number): HintState {
  const outdatedSinceMs = state.outdatedSinceMs ?? capturedAtMs;
  if (measuredHint === state.displayedHint || capturedAtMs - outdatedSinceMs >= HINT_DEBOUNCE_MS) {
    return { displayedHint: measuredHint, outdatedSinceMs: null };
  }
  return { displayedHint: state.displayedHint, outdatedSinceMs };
}
