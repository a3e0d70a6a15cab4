import { useMutation } from "@tanstack/react-query";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { applyFieldErrors } from "@/lib/validation/serverErrors";

/** Props of `FormScreen`. */
export interface FormSubmission {
  onSubmit: () => void;
  isSubmitting: boolean;
  error: Error | null;
  hasFieldErrors: boolean;
}

/**
 * Validates `form`, calls `save` and shows the server's field errors at their fields.
 * `fieldNames` maps the request properties whose form field has another name.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<void>,
  fieldNames?: Partial<Record<string, FieldPath<Values>>>,
): FormSubmission {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (output: Output) => save(output),
    onError: (saveError) => applyFieldErrors(saveError, form, fieldNames),
  });
  return {
    onSubmit: () => void form.handleSubmit((output) => mutate(output))(),
    isSubmitting: isPending,
    error,
    hasFieldErrors: Object.keys(form.formState.errors).length > 0,
  };
}
