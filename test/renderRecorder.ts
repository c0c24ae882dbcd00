import { screen } from '@testing-library/react-native';

/** The fields of React's fiber that React DevTools also reads to find what rendered. */
interface Fiber {
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  flags: number;
  stateNode: { current: Fiber };
  memoizedProps: {
    counterId?: string;
    route?: { params?: { counterId?: string } };
  } | null;
}

/** The flag that React sets on a fiber whose component was called. */
const PERFORMED_WORK = 1;

interface RenderRecorder {
  /** For each component that rendered, the id of its counter, or null outside any counter. */
  ownerIds: Set<string | null>;
  /** The `onRender` callback of a `Profiler` around the app. */
  recordCommit: () => void;
  startRecording: () => void;
}

function getRootFiber(fiber: Fiber): Fiber {
  return fiber.return ? getRootFiber(fiber.return) : fiber.stateNode.current;
}

/** A component belongs to the nearest `counterId` prop or route parameter above it. */
export function createRenderRecorder(): RenderRecorder {
  const ownerIds = new Set<string | null>();
  let isRecording = false;

  function visitFiber(fiber: Fiber, parentOwnerId: string | null): void {
    const props = fiber.memoizedProps;
    const ownerId =
      props?.counterId ?? props?.route?.params?.counterId ?? parentOwnerId;
    if (fiber.flags & PERFORMED_WORK) {
      ownerIds.add(ownerId);
    }
    // React reuses the children of a subtree that it skipped.
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child, ownerId);
      }
    }
  }

  return {
    ownerIds,
    recordCommit() {
      if (isRecording) {
        visitFiber(getRootFiber(screen.root?.unstable_fiber as Fiber), null);
      }
    },
    startRecording() {
      isRecording = true;
    },
  };
}
