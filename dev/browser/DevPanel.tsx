import { useReducer, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import {
  PREVIEW_ACTIONS,
  type PreviewAction,
  type PreviewContext,
} from './previewActions';

interface Props {
  context: PreviewContext;
}

const ACTIONS_BY_GROUP = Map.groupBy(
  Object.values<PreviewAction>(PREVIEW_ACTIONS),
  action => action.group,
);

/** A popover is drawn outside the body, which is the phone frame. */
function showPopover(element: HTMLElement | null): void {
  element?.showPopover();
}

export function DevPanel({ context }: Props): ReactElement {
  // A purchase in the app changes the fake store's switches too.
  useStore(context.store, state => state.entitlement);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  async function runAction(action: PreviewAction): Promise<void> {
    await action.run(context);
    rerender();
  }

  return createPortal(
    <aside
      className="dev-panel"
      aria-label="Dev actions"
      popover="manual"
      ref={showPopover}
    >
      {Array.from(ACTIONS_BY_GROUP, ([group, actions]) => (
        <fieldset key={group}>
          <legend>{group}</legend>
          {actions.map(action => (
            <button
              key={action.label}
              aria-pressed={action.isActive?.(context)}
              onClick={() => void runAction(action)}
            >
              {action.label}
            </button>
          ))}
        </fieldset>
      ))}
    </aside>,
    document.body,
  );
}
