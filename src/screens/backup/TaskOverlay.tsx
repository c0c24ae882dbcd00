import type { ReactElement } from 'react';
import { ProgressOverlay } from '../../components/ProgressOverlay';
import type { CancellableTask } from '../../hooks/useCancellableTask';
import { useKeepAwake } from '../../hooks/useKeepAwake';

interface Props {
  title: string;
  task: CancellableTask;
}

/** It keeps the display awake, because a locked phone suspends the task. */
export function TaskOverlay({ title, task }: Props): ReactElement {
  useKeepAwake();
  return (
    <ProgressOverlay
      title={title}
      fraction={task.progress}
      onCancel={task.progress === 1 ? undefined : task.cancelTask}
    />
  );
}
