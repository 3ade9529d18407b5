import { ApiError } from '@coach/core/api';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';
import { SAVE_ERROR_MESSAGE } from '../../ui/toast';

type FormValues = Record<string, string>;

interface RequestFormOptions<Request, Values extends FormValues> {
  schema: z.ZodType<Request, Values>;
  defaultValues: Values;
  sendRequest: (request: Request) => Promise<void>;
  unreachableMessage?: string;
}

interface RequestFailure {
  /** For a failure that belongs to no field. */
  message?: string;
  fields?: Record<string, string>;
}

/** A form of text fields that is checked by the request's schema, and then by the server. */
export function useRequestForm<Request, Values extends FormValues>({
  schema,
  defaultValues,
  sendRequest,
  unreachableMessage = "Can't reach sign-in, try again",
}: RequestFormOptions<Request, Values>) {
  const [failure, setFailure] = useState<RequestFailure>();
  const [initialValues] = useState<FormValues>(defaultValues);
  const formSchema: z.ZodType<unknown, FormValues> = schema;

  function describeFailure(error: unknown): RequestFailure {
    if (!(error instanceof ApiError)) return { message: SAVE_ERROR_MESSAGE };
    if (error.code === 'service_unavailable') return { message: unreachableMessage };
    const isFieldError = Object.keys(error.fields ?? {}).some((name) => name in defaultValues);
    return isFieldError ? { fields: error.fields } : { message: error.message };
  }

  const showFailure = (error: unknown) => setFailure(describeFailure(error));
  const api = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    listeners: { onChange: () => setFailure(undefined) },
    onSubmit: ({ value }) => sendRequest(schema.parse(value)).catch(showFailure),
  });
  const isSubmitting = useSelector(api.store, (state) => state.isSubmitting);

  function submitForm() {
    if (api.state.isSubmitting) return;
    setFailure(undefined);
    void api.handleSubmit();
  }

  return { api, failure, isSubmitting, showFailure, submitForm };
}

export type RequestForm = ReturnType<typeof useRequestForm>;
