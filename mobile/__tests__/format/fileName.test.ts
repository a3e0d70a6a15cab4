import { toFileBaseName } from "@/lib/format/fileName";

test("a file name has no brackets, which Android refuses in a file URI", () => {
  expect(toFileBaseName("[NL] Meetup", "event")).toBe("NL- Meetup");
});

test("a file name of 100 emoji fits the file system", () => {
  expect(Buffer.byteLength(`${toFileBaseName("🚐".repeat(100), "event")}.ics`)).toBeLessThanOrEqual(
    255,
  );
});
