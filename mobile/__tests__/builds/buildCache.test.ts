import { addStubAnswer, createStubBuild } from "@dev/stubServer/buildRoutes";

import { buildKeys } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";
import { removeAnswer, storeAnswer, storeBuild } from "@/lib/builds/buildCache";
import { findListItem } from "@/lib/query/pages";
import { createQueryClient } from "@/lib/query/queryClient";

function createFixture() {
  const queryClient = createQueryClient();
  const build = createStubBuild();
  const answer = addStubAnswer(build);
  build.acceptedAnswerId = answer.id;
  queryClient.setQueryData(buildKeys.list({}), {
    pages: [{ items: [build], nextCursor: null }],
    pageParams: [null],
  });
  storeBuild(queryClient, build);
  const getCard = () =>
    findListItem<Schemas["BuildSummary"]>(queryClient, buildKeys.lists, build.id);
  return { queryClient, answer, getCard };
}

test("a new answer raises the count on the feed's card", () => {
  const { queryClient, answer, getCard } = createFixture();

  storeAnswer(queryClient, { ...answer, id: "new" });

  expect(getCard()?.answerCount).toBe(2);
});

test("an edited answer is not counted again", () => {
  const { queryClient, answer, getCard } = createFixture();

  storeAnswer(queryClient, { ...answer, body: "Use 25 A." });

  expect(getCard()?.answerCount).toBe(1);
});

test("deleting the accepted answer reopens the question on the feed's card", () => {
  const { queryClient, answer, getCard } = createFixture();

  removeAnswer(queryClient, answer);

  expect(getCard()).toMatchObject({ answerCount: 0, acceptedAnswerId: undefined });
});
