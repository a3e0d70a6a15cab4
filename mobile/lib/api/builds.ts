import { readData, type ApiClient } from "./client";
import { reconcileReplay } from "./replay";
import type { operations } from "./schema.gen";
import type { Schemas } from "./types";

type Build = Schemas["Build"];

export type BuildQuery = NonNullable<operations["listBuilds"]["parameters"]["query"]>;

export const buildKeys = {
  lists: ["builds", "list"] as const,
  list: (query: BuildQuery) => [...buildKeys.lists, query] as const,
  detail: (id: string) => ["builds", "detail", id] as const,
};

export function listBuilds(
  api: ApiClient,
  query: BuildQuery,
  signal?: AbortSignal,
): Promise<Schemas["BuildPage"]> {
  return readData(api.GET("/builds", { params: { query }, signal }));
}

export function getBuild(api: ApiClient, id: string, signal?: AbortSignal): Promise<Build> {
  return readData(api.GET("/builds/{id}", { params: { path: { id } }, signal }));
}

export async function createBuild(api: ApiClient, body: Schemas["BuildInput"]): Promise<Build> {
  const build = await readData(api.POST("/builds", { body }));
  return reconcileReplay(build, body, () => updateBuild(api, build.id, body));
}

export function updateBuild(
  api: ApiClient,
  id: string,
  body: Schemas["BuildPatch"],
): Promise<Build> {
  return readData(api.PATCH("/builds/{id}", { params: { path: { id } }, body }));
}

export async function deleteBuild(api: ApiClient, id: string): Promise<void> {
  await api.DELETE("/builds/{id}", { params: { path: { id } } });
}

/** A null `answerId` clears the accepted answer. */
export function setAcceptedAnswer(
  api: ApiClient,
  id: string,
  answerId: string | null,
): Promise<Build> {
  const params = { path: { id } };
  return answerId
    ? readData(api.PUT("/builds/{id}/accepted-answer", { params, body: { answerId } }))
    : readData(api.DELETE("/builds/{id}/accepted-answer", { params }));
}
