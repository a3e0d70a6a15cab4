import * as z from "zod/mini";

import type { Schemas } from "@/lib/api/types";
import { limits } from "@/lib/validation/limits.gen";
import { getFieldCodeMessage } from "@/lib/validation/messages";
import {
  createOptionalNumberSchema,
  createPhotosSchema,
  createTextSchema,
} from "@/lib/validation/schemas";

const SIGN_IN_CODE_LENGTH = 10;

const emailSchema = createTextSchema(limits.SignInCodeRequest.email).check(
  z.toLowerCase(),
  z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "auth:errors.email"),
);

/** Accepts the code as the mail shows it, in any case, and also the whole pasted link. */
function normalizeSignInCode(text: string): string {
  const code = /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
  return code.replace(/[^a-z0-9]/gi, "").toUpperCase();
}

export const signInEmailSchema = z.object({ email: emailSchema });

export const signInCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .check(
      z.overwrite(normalizeSignInCode),
      z.minLength(1, getFieldCodeMessage("required")),
      z.length(SIGN_IN_CODE_LENGTH, "auth:errors.codeLength"),
    ),
});

export const profileSetupSchema = z.object({
  displayName: createTextSchema(limits.AccountPatch.displayName),
  country: z.nullable(z.string()),
  vanType: z.custom<Schemas["VanType"] | null>(),
});

export type ProfileSetupValues = z.infer<typeof profileSetupSchema>;

export const profileSchema = z.extend(profileSetupSchema, {
  bio: createTextSchema(limits.AccountPatch.bio),
  photos: createPhotosSchema({ maxItems: 1 }),
  vehicleDimensions: z.object({
    heightM: createOptionalNumberSchema(limits.VehicleDimensions.heightM, "profile:errors.heightM"),
    widthM: createOptionalNumberSchema(limits.VehicleDimensions.widthM, "profile:errors.widthM"),
    lengthM: createOptionalNumberSchema(limits.VehicleDimensions.lengthM, "profile:errors.lengthM"),
    weightT: createOptionalNumberSchema(limits.VehicleDimensions.weightT, "profile:errors.weightT"),
  }),
});

export type ProfileInput = z.input<typeof profileSchema>;
export type ProfileOutput = z.output<typeof profileSchema>;

/** Leaves out the optional choices that the member did not make. */
export function toAccountPatch(values: ProfileSetupValues): Schemas["AccountPatch"] {
  return { ...values, country: values.country ?? undefined, vanType: values.vanType ?? undefined };
}
