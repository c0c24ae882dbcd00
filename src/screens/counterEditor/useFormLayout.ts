import { type RefCallback, type RefObject, useRef, useState } from 'react';
import {
  Keyboard,
  type ScrollView,
  type TextInput,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TextFieldName } from '../../domain/counterForm';
import type { CounterFieldErrors } from '../../domain/counterSchema';

export type SectionName = 'goalSection' | 'boundsSection';

/** In screen order, each with the collapsible section that holds it. */
const TEXT_FIELDS: { fieldName: TextFieldName; sectionName?: SectionName }[] = [
  { fieldName: 'name' },
  { fieldName: 'startValue' },
  { fieldName: 'step' },
  { fieldName: 'suffix' },
  { fieldName: 'goal', sectionName: 'goalSection' },
  { fieldName: 'min', sectionName: 'boundsSection' },
  { fieldName: 'max', sectionName: 'boundsSection' },
];

/** Keeps a field's label in view above it. */
const SCROLL_MARGIN = 56;

type ViewName = TextFieldName | SectionName;

export interface FormLayout {
  registerView: (viewName: ViewName) => RefCallback<View | TextInput>;
  expandedSections: Partial<Record<SectionName, boolean>>;
  toggleSection: (sectionName: SectionName) => void;
  /** Expands each section with an error, then focuses and scrolls to the first error. */
  revealErrors: (errors: CounterFieldErrors) => void;
}

/** `contentRef` is the view that wraps everything in `scrollRef`. */
export function useFormLayout(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): FormLayout {
  const viewsRef = useRef(new Map<ViewName, View | TextInput | null>());
  const [expandedSections, setExpandedSections] = useState<
    FormLayout['expandedSections']
  >({});
  const animated = !useReducedMotion();

  function setIsExpanded(sectionName: SectionName, isExpanded: boolean): void {
    setExpandedSections(sections => ({
      ...sections,
      [sectionName]: isExpanded,
    }));
  }

  function scrollToView(viewName: ViewName): void {
    if (contentRef.current) {
      viewsRef.current
        .get(viewName)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(y - SCROLL_MARGIN, 0),
            animated,
          }),
        );
    }
  }

  function toggleSection(sectionName: SectionName): void {
    const isExpanded = !expandedSections[sectionName];
    setIsExpanded(sectionName, isExpanded);
    if (isExpanded) {
      Keyboard.dismiss();
      requestAnimationFrame(() => scrollToView(sectionName));
    }
  }

  function revealErrors(errors: CounterFieldErrors): void {
    const invalidFields = TEXT_FIELDS.filter(
      ({ fieldName }) => errors[fieldName],
    );
    for (const { sectionName } of invalidFields) {
      if (sectionName) {
        setIsExpanded(sectionName, true);
      }
    }
    const firstFieldName = invalidFields[0]?.fieldName;
    if (firstFieldName) {
      // A field of a section that was collapsed is mounted by the next frame.
      requestAnimationFrame(() => {
        viewsRef.current.get(firstFieldName)?.focus();
        scrollToView(firstFieldName);
      });
    }
  }

  return {
    registerView: viewName => view => {
      viewsRef.current.set(viewName, view);
    },
    expandedSections,
    toggleSection,
    revealErrors,
  };
}
