import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** The preset's mock, except that it calls `onDismiss` on iOS, as the real modal does. */
export default function ModalMock(props) {
  const { visible, onDismiss } = props;
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);
  return visible ? createElement('Modal', props) : null;
}
