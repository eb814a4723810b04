import { clampValue } from '../../../domain/frames';
import type { Instrument } from '../../../domain/instruments';

export const PICTURE_MODES = ['both', 'staff', 'instrument'] as const;
export type PictureMode = (typeof PICTURE_MODES)[number];

export interface PictureLayout {
  staff: 'hidden' | 'besideNames' | 'belowNames';
  /** Null when the instrument is hidden. */
  instrumentHeight: number | null;
}

interface PictureSpace {
  /** The height left between the note names and the buttons. */
  height: number;
  /** Whether the note names leave room for the staff in their row. */
  isWide: boolean;
}

/** The guitar's minimum gives each of the six strings a 24-point row. */
const INSTRUMENT_HEIGHTS = {
  piano: { minimum: 104, combinedMaximum: 160, enlargedMinimum: 160, enlargedMaximum: 300 },
  guitar: { minimum: 158, combinedMaximum: 194, enlargedMinimum: 194, enlargedMaximum: 278 },
} satisfies Record<Instrument, unknown>;

export const MIN_STAFF_HEIGHT = 120;
/** The free height from which a staff below the note names is larger than one beside them. */
const BELOW_STAFF_THRESHOLD = 140;
const BELOW_STAFF_HEIGHT = 160;
/** The preferred height of a staff beside the note names, less the names' own height. */
const SIDE_STAFF_EXTRA_HEIGHT = 64;

export function choosePictureLayout(
  mode: PictureMode,
  instrument: Instrument,
  space: PictureSpace,
): PictureLayout {
  const { minimum, combinedMaximum, enlargedMinimum, enlargedMaximum } =
    INSTRUMENT_HEIGHTS[instrument];
  if (mode === 'staff') return { staff: 'belowNames', instrumentHeight: null };
  if (mode === 'instrument') {
    return {
      staff: 'hidden',
      instrumentHeight: clampValue(space.height, enlargedMinimum, enlargedMaximum),
    };
  }
  const isBelow = !space.isWide || space.height >= minimum + BELOW_STAFF_THRESHOLD;
  const staffHeight = isBelow ? BELOW_STAFF_HEIGHT : SIDE_STAFF_EXTRA_HEIGHT;
  return {
    staff: isBelow ? 'belowNames' : 'besideNames',
    instrumentHeight: clampValue(space.height - staffHeight, minimum, combinedMaximum),
  };
}
