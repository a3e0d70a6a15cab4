import { randomUUID } from "node:crypto";

import type { Schemas } from "@/lib/api/types";

import { addMediaRoutes } from "./mediaRoutes";
import { StubProblem } from "./StubProblem";
import type { StubServer } from "./StubServer";

type Build = Schemas["Build"];
type Answer = Schemas["Answer"];

const OTHER_MEMBER = { id: "00000000-0000-4000-8000-000000000001", displayName: "Jonas" };
const CREATED_AT = "2026-05-01T10:00:00Z";

export function createStubBuild({ author = OTHER_MEMBER, ...fields }: Partial<Build> = {}): Build {
  return {
    id: randomUUID(),
    author,
    authorId: author.id,
    title: "Which fuse for 200 W?",
    body: "Two panels in parallel.",
    category: "solar",
    isQuestion: true,
    coverKey: "cover",
    coverBlurhash: "",
    photoKeys: ["cover"],
    answerCount: 0,
    answers: { items: [], nextCursor: null },
    status: "visible",
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function addStubAnswer(
  build: Build,
  { author = OTHER_MEMBER, ...fields }: Partial<Answer> = {},
): Answer {
  const answer: Answer = {
    id: randomUUID(),
    postId: build.id,
    author,
    authorId: author.id,
    body: "Use 20 A.",
    status: "visible",
    createdAt: CREATED_AT,
    ...fields,
  };
  build.answers.items.push(answer);
  build.answerCount += 1;
  return answer;
}

/** Serves `builds`, and applies the writes to that array. */
export function addBuildRoutes(server: StubServer, builds: Build[] = []): void {
  function getBuild(id: string): Build {
    const build = builds.find((candidate) => candidate.id === id);
    if (!build) throw new StubProblem(404);
    return build;
  }

  addMediaRoutes(server);
  server.addRoute("GET /builds", ({ query: { category, q = "" } }) => ({
    items: builds.filter(
      (build) => build.title.includes(q) && (!category || build.category === category),
    ),
    nextCursor: null,
  }));
  server.addRoute<Schemas["BuildInput"]>("POST /builds", ({ body, requireAccount }) => {
    builds.unshift(createStubBuild({ ...body, author: requireAccount() }));
    return builds[0];
  });
  server.addRoute("GET /builds/:id", ({ params }) => getBuild(params.id));
  server.addRoute("PATCH /builds/:id", ({ params, body }) =>
    Object.assign(getBuild(params.id), body),
  );
  server.addRoute("DELETE /builds/:id", ({ params }) => {
    builds.splice(builds.indexOf(getBuild(params.id)), 1);
  });
  server.addRoute<Schemas["AnswerInput"]>("POST /answers", ({ body, requireAccount }) =>
    addStubAnswer(getBuild(body.postId), { ...body, author: requireAccount() }),
  );
}
