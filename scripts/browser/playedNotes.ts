import type { Page } from '@playwright/test';
import { getItemAt } from '../../domain/collections';
import { INTERVALS, type Interval } from '../../domain/intervals';

export interface PlayedNote {
  instrument: string;
  midi: number;
  /** `performance.now()` at the audio element's `playing` event. */
  startedAt: number;
}

declare global {
  interface Window {
    playedNotes: PlayedNote[];
  }
}

/** Records in `window.playedNotes` each sample file that really starts to play. */
export async function recordPlayedNotes(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.playedNotes = [];
    const { play } = HTMLMediaElement.prototype;
    const observedElements = new WeakSet<HTMLMediaElement>();
    HTMLMediaElement.prototype.play = function () {
      if (!observedElements.has(this)) {
        observedElements.add(this);
        this.addEventListener('playing', () => {
          const [, instrument = '', midi] = /(piano|guitar)_(\d{3})/.exec(this.src) ?? [];
          window.playedNotes.push({ instrument, midi: Number(midi), startedAt: performance.now() });
        });
      }
      return play.call(this);
    };
  });
}

/** Waits for `noteCount` notes, then returns and clears the record. */
export async function takePlayedNotes(page: Page, noteCount: number): Promise<PlayedNote[]> {
  await page.waitForFunction((count) => window.playedNotes.length >= count, noteCount);
  return page.evaluate(() => window.playedNotes.splice(0));
}

export function identifyInterval(notes: PlayedNote[]): Interval {
  const midis = notes.map((note) => note.midi);
  return getItemAt(INTERVALS, Math.max(...midis) - Math.min(...midis));
}
