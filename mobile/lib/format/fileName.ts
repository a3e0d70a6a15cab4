const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%[\]\p{Cc}]+/gu;
/** At four bytes a code point, this keeps a name under the file systems' limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns `title` without what a path or a file URL reserves, or `fallback` if nothing is left. */
export function toFileBaseName(title: string, fallback: string): string {
  const name = [...title.replace(UNSAFE_CHARACTERS, "-")].slice(0, MAX_CODE_POINT_COUNT).join("");
  return name.replace(/^[\s.-]+|[\s.-]+$/g, "") || fallback;
}
