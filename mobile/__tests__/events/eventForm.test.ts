import { createStubEvent } from "@dev/stubServer/eventRoutes";

import { eventFormSchema, toEventFormValues, toEventInput } from "@/lib/events/eventForm";

const event = createStubEvent({ keywords: ["lake", "self-build"], url: "https://example.org" });

function parseKeywords(keywords: string) {
  return eventFormSchema.safeParse({ ...toEventFormValues(event), keywords });
}

test("an unedited form returns the event's fields", () => {
  expect(event).toMatchObject(toEventInput(eventFormSchema.parse(toEventFormValues(event))));
});

test.each(["solar, off road", " solar;off road, ,solar,", "#solar #off road"])(
  "%j is two keywords",
  (text) => {
    expect(parseKeywords(text).data?.keywords).toEqual(["solar", "off road"]);
  },
);

test.each([
  ["a,b,c,d,e,f,g,h,i,j,k", "events:editor.tooManyKeywords|10"],
  ["a".repeat(41), "events:editor.keywordTooLong|40"],
])("the keywords %s are refused with their limit", (text, expected) => {
  expect(parseKeywords(text).error?.issues[0].message).toBe(expected);
});
