import { createBuild } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";

import { type Member } from "./members";
import { uploadPhoto } from "./photos";

export async function postQuestion(author: Member, title: string): Promise<Schemas["Build"]> {
  const photoKeys = [await uploadPhoto(author)];
  return createBuild(author.api, { title, category: "electrical", isQuestion: true, photoKeys });
}
