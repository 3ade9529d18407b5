import { createRevealFormSchema, type RevealDraft } from '@coach/core/tasting';
import type { WineReveal } from '@coach/core/wine';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { getCurrentYear } from '../../../services/clock';

export interface RevealFormOptions {
  initialDraft: RevealDraft;
  onChange: (draft: RevealDraft) => void;
  onSubmit: (wine: WineReveal) => Promise<void>;
}

export function useRevealForm({ initialDraft, onChange, onSubmit }: RevealFormOptions) {
  const [schema] = useState(() => createRevealFormSchema(getCurrentYear()));
  const [defaultValues] = useState(initialDraft);
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: ({ formApi }) => onChange(formApi.state.values) },
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
  });
}

export type RevealFormApi = ReturnType<typeof useRevealForm>;
