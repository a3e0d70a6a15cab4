import * as z from "zod/mini";

import { toDraftPhotos } from "@/lib/photos/draftPhoto";
import { limits } from "@/lib/validation/limits.gen";
import { createChoiceSchema, createPhotosSchema, createTextSchema } from "@/lib/validation/schemas";

import type { BuildDetail } from "./buildCache";
import { BUILD_CATEGORIES } from "./categories";

export const buildFormSchema = z.object({
  photos: createPhotosSchema(limits.BuildInput.photoKeys),
  title: createTextSchema(limits.BuildInput.title),
  body: createTextSchema(limits.BuildInput.body),
  category: createChoiceSchema(BUILD_CATEGORIES),
  isQuestion: z.boolean(),
});

export type BuildFormValues = z.input<typeof buildFormSchema>;
export type BuildFormOutput = z.output<typeof buildFormSchema>;

/** Returns the values of `build`, or empty values for a new post. */
export function toBuildFormValues(build: BuildDetail | undefined): BuildFormValues {
  return {
    photos: toDraftPhotos(build?.photoKeys ?? []),
    title: build?.title ?? "",
    body: build?.body ?? "",
    category: build?.category ?? null,
    isQuestion: build?.isQuestion ?? false,
  };
}
