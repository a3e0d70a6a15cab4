import { get, type FieldPath, type FieldValues, type UseFormReturn } from "react-hook-form";

import { ApiError } from "@/lib/api/errors";

import { getFieldCodeMessage } from "./messages";

/**
 * Shows the server's field errors at the form's fields. `fieldNames` maps the request properties
 * whose form field has another name.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  fieldNames: Partial<Record<string, FieldPath<Values>>> = {},
): void {
  if (!(error instanceof ApiError)) return;
  for (const { field, code } of error.fieldErrors) {
    // The error of an array item, such as `keywords.2`, belongs to the array's field.
    const property = field.replace(/\.\d+$/, "");
    const name = fieldNames[property] ?? (property as FieldPath<Values>);
    if (get(form.getValues(), name) !== undefined) {
      form.setError(name, { type: "server", message: getFieldCodeMessage(code) });
    }
  }
}
