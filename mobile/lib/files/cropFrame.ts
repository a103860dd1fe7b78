import { MAX_IMAGE_EDGE } from '@crew-travel/contract/common/uploadLimits';

export interface Size {
  width: number;
  height: number;
}

/** The part of a photo that is kept, as fractions of its width and height. */
export interface CropFrame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Corner = readonly ['top' | 'bottom', 'left' | 'right'];

export const WHOLE_PHOTO: CropFrame = { left: 0, top: 0, right: 1, bottom: 1 };
const LEAST_SIDE = 0.15;

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export function withCornerMoved(
  frame: CropFrame,
  [row, side]: Corner,
  across: number,
  down: number,
): CropFrame {
  const { left, top, right, bottom } = frame;
  return {
    left: side === 'left' ? within(left + across, 0, right - LEAST_SIDE) : left,
    right: side === 'right' ? within(right + across, left + LEAST_SIDE, 1) : right,
    top: row === 'top' ? within(top + down, 0, bottom - LEAST_SIDE) : top,
    bottom: row === 'bottom' ? within(bottom + down, top + LEAST_SIDE, 1) : bottom,
  };
}

export function frameInPixels(
  frame: CropFrame,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.floor(frame.left * width);
  const originY = Math.floor(frame.top * height);
  return {
    originX,
    originY,
    width: Math.ceil(frame.right * width) - originX,
    height: Math.ceil(frame.bottom * height) - originY,
  };
}

export function scaledToFit({ width, height }: Size, space: Size, maxScale = Infinity): Size {
  const scale = Math.min(space.width / width, space.height / height, maxScale);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function storedSize(part: Size): Size {
  return scaledToFit(part, { width: MAX_IMAGE_EDGE, height: MAX_IMAGE_EDGE }, 1);
}
