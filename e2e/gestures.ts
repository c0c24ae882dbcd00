import type { Locator } from '@playwright/test';

/** Longer than `Pressable`'s default `delayLongPress` of 500 ms. */
export const LONG_PRESS_DURATION = 900;

const MOVE_STEP_COUNT = 12;

interface Drag {
  deltaX?: number;
  deltaY?: number;
  /** Runs between the press and the movement. */
  waitBeforeMove?: () => Promise<unknown>;
}

/** Presses the centre of `target` and moves the pointer. The caller releases it. */
export async function startDrag(
  target: Locator,
  { deltaX = 0, deltaY = 0, waitBeforeMove }: Drag,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error('target has no bounding box');
  }
  await mouse.down();
  await waitBeforeMove?.();
  await mouse.move(
    box.x + box.width / 2 + deltaX,
    box.y + box.height / 2 + deltaY,
    {
      steps: MOVE_STEP_COUNT,
    },
  );
}

export async function dragPointer(target: Locator, drag: Drag): Promise<void> {
  await startDrag(target, drag);
  await target.page().mouse.up();
}
