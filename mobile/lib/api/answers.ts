import { readData, type ApiClient } from "./client";
import { reconcileReplay } from "./replay";
import type { Schemas } from "./types";

type Answer = Schemas["Answer"];

export function listAnswers(
  api: ApiClient,
  postId: string,
  cursor: string,
  signal?: AbortSignal,
): Promise<Schemas["AnswerPage"]> {
  const params = { path: { id: postId }, query: { cursor } };
  return readData(api.GET("/builds/{id}/answers", { params, signal }));
}

export async function createAnswer(api: ApiClient, input: Schemas["AnswerInput"]): Promise<Answer> {
  const answer = await readData(api.POST("/answers", { body: input }));
  return reconcileReplay(answer, input, () => updateAnswer(api, answer.id, input.body));
}

export function updateAnswer(api: ApiClient, id: string, body: string): Promise<Answer> {
  return readData(api.PATCH("/answers/{id}", { params: { path: { id } }, body: { body } }));
}

export async function deleteAnswer(api: ApiClient, id: string): Promise<void> {
  await api.DELETE("/answers/{id}", { params: { path: { id } } });
}
