import type { ToneName } from '../../platform/audio';
import type { Language } from '../../types/settings';
import type { ServiceContext } from '../serviceContext';

/** Highest priority first. */
const SOUND_KINDS = ['alert', 'overspeed', 'prompt'] as const;
/** Playback that lasts longer has stalled, as when the speech engine never reports its end. */
const PLAYBACK_TIMEOUT_MS = 20_000;

type SoundKind = (typeof SOUND_KINDS)[number];

/** A tone followed by speech. Either may be absent. */
export interface Sound {
  tone?: ToneName;
  text?: string;
  /** The language of `text`; by default, the app's. */
  language?: Language;
}

/** Called just before playback, so that distances are current. `null` drops a stale sound. */
export type SoundFactory = () => Sound | null;

/** Plays one sound at a time, by priority, with other apps' music ducked. Nothing is interrupted. */
export interface AudioQueue {
  /** Does nothing while muted. Except for alerts, it replaces a waiting sound of the same kind. */
  enqueueSound: (kind: SoundKind, createSound: SoundFactory) => void;
  /** Stops playback and drops every waiting sound. */
  clearQueue: () => void;
  stopStalledPlayback: () => void;
}

export function createAudioQueue({ platform, stores, getLanguage }: ServiceContext): AudioQueue {
  const { audio, device } = platform;
  let requests: { kind: SoundKind; createSound: SoundFactory }[] = [];
  let playback: { startedAtMs: number; controller: AbortController } | null = null;
  let isDraining = false;

  function dequeueSound(): Sound | null {
    for (let request = requests.shift(); request; request = requests.shift()) {
      const sound = request.createSound();
      if (sound?.tone || sound?.text) {
        return sound;
      }
    }
    return null;
  }

  /** Each step may fail alone: a refused focus or a broken tone must not silence the speech. */
  async function playSound({ tone, text, language }: Sound, signal: AbortSignal): Promise<void> {
    await audio.acquireFocus().catch(() => undefined);
    if (tone && !signal.aborted) {
      await audio.playTone(tone).catch(() => undefined);
    }
    if (text && !signal.aborted) {
      await audio.speakText(text, language ?? getLanguage()).catch(() => undefined);
    }
  }

  /** Waits until `operation` settles or is aborted. Resolves with whether it was aborted. */
  async function runAbortable(operation: (signal: AbortSignal) => Promise<void>): Promise<boolean> {
    const controller = new AbortController();
    const { signal } = controller;
    playback = { startedAtMs: device.getTimeMs(), controller };
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([operation(signal).catch(() => undefined), aborted]);
    playback = null;
    return signal.aborted;
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    let sound = dequeueSound();
    while (sound) {
      const currentSound = sound;
      if (await runAbortable((signal) => playSound(currentSound, signal))) {
        await runAbortable(() => audio.stopPlayback());
      }
      sound = dequeueSound();
      if (!sound) {
        await runAbortable(() => audio.releaseFocus());
        sound = dequeueSound();
      }
    }
    isDraining = false;
  }

  return {
    enqueueSound(kind, createSound) {
      if (stores.settings.getState().isMuted) {
        return;
      }
      requests = requests
        .filter((request) => kind === 'alert' || request.kind !== kind)
        .concat({ kind, createSound })
        .sort((a, b) => SOUND_KINDS.indexOf(a.kind) - SOUND_KINDS.indexOf(b.kind));
      if (!isDraining) {
        void drainQueue();
      }
    },
    clearQueue() {
      requests = [];
      playback?.controller.abort();
    },
    stopStalledPlayback() {
      if (playback && device.getTimeMs() - playback.startedAtMs > PLAYBACK_TIMEOUT_MS) {
        playback.controller.abort();
      }
    },
  };
}
