import * as z from "zod/mini";

import { limits } from "@/lib/validation/limits.gen";
import { createTextSchema } from "@/lib/validation/schemas";

export const reviewFormSchema = z.object({
  rating: z
    .number()
    .check(z.minimum(limits.ReviewInput.rating.minimum, "places:reviews.ratingRequired")),
  visitMonth: z.string(),
  body: createTextSchema(limits.ReviewInput.body),
});
