import { FIELD_LABELS, formatValue, getFields, type FieldKey } from '@coach/core/grid';
import { getFieldSource, type Note } from '@coach/core/tasting';
import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { announceMessage } from '../../ui/announcer';
import type { ScreenScrollView } from '../../ui/screen';

/** Scrolls to the field that the transcript has just set, and announces it to a screen reader. */
export function useSpokenFieldFocus(note: Note) {
  const scrollRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const viewportHeight = useRef(0);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<FieldKey, View | null>());
  const previousNote = useRef(note);

  useEffect(() => {
    const previousGrid = previousNote.current.grid;
    previousNote.current = note;
    const spokenFields = getFields(note.level).filter(
      (field) =>
        getFieldSource(note, field) === 'spoken' &&
        formatValue(note.grid[field]) !== formatValue(previousGrid[field]),
    );
    const lastField = spokenFields.at(-1);
    if (!lastField) return;

    announceMessage(
      spokenFields
        .map((field) => `${FIELD_LABELS[field]}: ${formatValue(note.grid[field])}`)
        .join('. '),
    );
    if (!contentRef.current) return;
    fieldViews.current
      .get(lastField)
      ?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - (viewportHeight.current - height) / 2) });
      });
  }, [note]);

  const measureViewport = useCallback((event: LayoutChangeEvent) => {
    viewportHeight.current = event.nativeEvent.layout.height;
  }, []);

  const registerField = useCallback((field: FieldKey, view: View | null) => {
    fieldViews.current.set(field, view);
  }, []);

  return { scrollRef, contentRef, measureViewport, registerField };
}
