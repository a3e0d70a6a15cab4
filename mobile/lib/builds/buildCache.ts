import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { buildKeys } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";
import { updateListItem, updateListItems } from "@/lib/query/pages";

type Answer = Schemas["Answer"];
type BuildSummary = Schemas["BuildSummary"];

export type BuildDetail = Omit<Schemas["Build"], "answers">;

/** A page of a build's answers. The first page also carries the build. */
export type ThreadPage = Schemas["AnswerPage"] & { build?: BuildDetail };

type Thread = InfiniteData<ThreadPage>;

export function toThreadPage({ answers, ...build }: Schemas["Build"]): ThreadPage {
  return { ...answers, build };
}

/** Copies what a card shows of `build` into the cached feeds. */
export function updateBuildCards(queryClient: QueryClient, build: BuildDetail): void {
  updateListItem<BuildSummary>(queryClient, buildKeys.lists, build.id, {
    title: build.title,
    category: build.category,
    isQuestion: build.isQuestion,
    coverKey: build.coverKey,
    coverBlurhash: build.coverBlurhash,
    answerCount: build.answerCount,
    acceptedAnswerId: build.acceptedAnswerId,
    status: build.status,
  });
}

function updateThread(
  queryClient: QueryClient,
  id: string,
  updatePages: (pages: ThreadPage[]) => ThreadPage[],
): void {
  const queryKey = buildKeys.detail(id);
  // A response that is already in flight predates this change.
  void queryClient.cancelQueries({ queryKey });
  const pages = updatePages(queryClient.getQueryData<Thread>(queryKey)?.pages ?? []);
  const build = pages.at(0)?.build;
  if (!build) return;
  const pageParams = pages.map((_, index) => pages[index - 1]?.nextCursor ?? null);
  queryClient.setQueryData<Thread>(queryKey, { pages, pageParams });
  updateBuildCards(queryClient, build);
}

export function storeBuild(queryClient: QueryClient, build: Schemas["Build"]): void {
  updateThread(queryClient, build.id, () => [toThreadPage(build)]);
}

export function removeBuild(queryClient: QueryClient, id: string): void {
  updateListItems<BuildSummary>(queryClient, buildKeys.lists, (builds) =>
    builds.filter((build) => build.id !== id),
  );
  queryClient.removeQueries({ queryKey: buildKeys.detail(id) });
}

/** Replaces the answer with the same id, or else appends and counts it. */
export function storeAnswer(queryClient: QueryClient, answer: Answer): void {
  updateThread(queryClient, answer.postId, (pages) => {
    const isNew = pages.every(({ items }) => items.every(({ id }) => id !== answer.id));
    return pages.map(({ items, nextCursor, build }, index) => ({
      items:
        isNew && index === pages.length - 1
          ? [...items, answer]
          : items.map((item) => (item.id === answer.id ? answer : item)),
      nextCursor,
      build: build && isNew ? { ...build, answerCount: build.answerCount + 1 } : build,
    }));
  });
}

export function removeAnswer(queryClient: QueryClient, answer: Answer): void {
  updateThread(queryClient, answer.postId, (pages) =>
    pages.map(({ items, nextCursor, build }) => ({
      items: items.filter(({ id }) => id !== answer.id),
      nextCursor,
      build: build && {
        ...build,
        // A hidden answer is not counted.
        answerCount: build.answerCount - (answer.status === "visible" ? 1 : 0),
        acceptedAnswerId: build.acceptedAnswerId === answer.id ? undefined : build.acceptedAnswerId,
      },
    })),
  );
}
