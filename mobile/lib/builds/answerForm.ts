import * as z from "zod/mini";

import { limits } from "@/lib/validation/limits.gen";
import { createTextSchema } from "@/lib/validation/schemas";

export const answerFormSchema = z.object({ body: createTextSchema(limits.AnswerInput.body) });
