import type { ErrorCode } from '../../repositories/comparison';
import type { ListeningCapabilities } from '../capabilities/listeningCapabilities';
import { classifyError } from '../errors';
import { createObservableValue, type Observable } from '../observableValue';
import type { Pair, Side } from '../sides';
import type { Clip } from './clip';
import type { Excerpt } from './excerpts';
import type { Schedule } from './mixer';
import {
  computeGains,
  DEFAULT_MIX_SETTINGS,
  listVoices,
  type MixSettings,
} from './mixSettings';
import type { Playlist, SpanCache } from './spanCache';
import { createStoppedSchedule, createTransport } from './transport';

export type PlayerFailure =
  | { readonly source: 'output' }
  | { readonly source: Side; readonly errorCode: ErrorCode };

export interface PassagePlayerState {
  readonly excerpt: Excerpt;
  /** Null while the excerpt is loading, and if loading failed. */
  readonly clips: Pair<Clip> | null;
  readonly failure: PlayerFailure | null;
  /** Also true while an excerpt is loading that will then play. */
  readonly isPlaying: boolean;
  readonly isLooping: boolean;
  readonly settings: MixSettings;
  readonly schedule: Schedule;
}

export interface PassagePlayer extends Observable<PassagePlayerState> {
  /** Loads the current excerpt if necessary, and plays it from the current position. */
  play(): void;
  pause(): void;
  /** `progress` is the position in the excerpt, from 0 to 1. */
  seek(progress: number): void;
  /** Moves to the start of an excerpt, and keeps playing or stays paused. */
  selectExcerpt(passageIndex: number, partIndex: number): void;
  /** Takes effect at the matching position. */
  changeSettings(changes: Partial<MixSettings>): void;
  /** Changes the gains without a state update, for every frame of a drag. */
  previewBalance(balance: number): void;
  setBalance(balance: number): void;
  setLooping(isLooping: boolean): void;
  /** Pauses and releases the audio device. */
  releaseDevice(): void;
}

export function createPassagePlayer(
  capabilities: ListeningCapabilities,
  spanCache: SpanCache,
  playlist: Playlist,
  initialPassageIndex: number,
): PassagePlayer {
  const { getValue, setValue, subscribe } =
    createObservableValue<PassagePlayerState>({
      excerpt: playlist.excerpts[initialPassageIndex][0],
      clips: null,
      failure: null,
      isPlaying: false,
      isLooping: false,
      settings: DEFAULT_MIX_SETTINGS,
      schedule: createStoppedSchedule(0),
    });
  const transport = createTransport(capabilities, {
    onSchedule: schedule => updateState({ schedule }),
    onEnd: advancePlayback,
    onInterruption: () => updateState({ isPlaying: false }),
    onFailure: () =>
      updateState({ isPlaying: false, failure: { source: 'output' } }),
  });

  function updateState(changes: Partial<PassagePlayerState>): void {
    setValue({ ...getValue(), ...changes });
  }

  function updateSettings(changes: Partial<MixSettings>): void {
    updateState({ settings: { ...getValue().settings, ...changes } });
  }

  /** Makes the transport follow the state, from `progress` or else from its current position. */
  function applyState(progress: number | null): void {
    const { clips, excerpt, isPlaying, settings } = getValue();
    if (isPlaying && clips) {
      transport.playVoices(
        listVoices(clips, excerpt.passage, settings),
        progress,
      );
    } else {
      transport.stopVoices(progress);
    }
  }

  function rewindExcerpt(): void {
    if (getValue().settings.mode === 'sequence') {
      updateSettings({ side: 'A' });
    }
    applyState(0);
  }

  async function loadClips(): Promise<void> {
    const { excerpt } = getValue();
    const isStillNeeded = (): boolean =>
      getValue().excerpt === excerpt && !getValue().clips;
    let loadingSide: Side = 'A';
    try {
      const clipA = await spanCache.loadClip(playlist, excerpt, loadingSide);
      loadingSide = 'B';
      const clipB = await spanCache.loadClip(playlist, excerpt, loadingSide);
      if (isStillNeeded()) {
        updateState({ clips: { A: clipA, B: clipB } });
        applyState(null);
      }
    } catch (error) {
      if (isStillNeeded()) {
        updateState({
          isPlaying: false,
          failure: { source: loadingSide, errorCode: classifyError(error) },
        });
      }
    }
  }

  function selectExcerpt(passageIndex: number, partIndex: number): void {
    updateState({
      excerpt: playlist.excerpts[passageIndex][partIndex],
      clips: null,
      failure: null,
    });
    rewindExcerpt();
    void loadClips();
  }

  function advancePlayback(): void {
    const { excerpt, isLooping, settings } = getValue();
    if (settings.mode === 'sequence' && settings.side === 'A') {
      updateSettings({ side: 'B' });
      applyState(0);
    } else if (isLooping) {
      rewindExcerpt();
    } else if (excerpt.partIndex + 1 < excerpt.partCount) {
      selectExcerpt(excerpt.passageIndex, excerpt.partIndex + 1);
    } else {
      updateState({ isPlaying: false });
      rewindExcerpt();
    }
  }

  function previewBalance(balance: number): void {
    const { clips, settings } = getValue();
    if (clips) {
      transport.setGains(computeGains(clips, { ...settings, balance }));
    }
  }

  return {
    getValue,
    subscribe,
    play() {
      updateState({ isPlaying: true, failure: null });
      if (getValue().clips) {
        applyState(null);
      } else {
        transport.openDevice();
        void loadClips();
      }
    },
    pause() {
      updateState({ isPlaying: false });
      applyState(null);
    },
    seek: applyState,
    selectExcerpt,
    changeSettings(changes) {
      updateSettings(changes);
      applyState(null);
    },
    previewBalance,
    setBalance(balance) {
      updateSettings({ balance });
      previewBalance(balance);
    },
    setLooping: isLooping => updateState({ isLooping }),
    releaseDevice() {
      updateState({ isPlaying: false });
      transport.closeDevice();
    },
  };
}
