/** Removes the handler that the call returning it registered. */
export type Unsubscribe = () => void;
