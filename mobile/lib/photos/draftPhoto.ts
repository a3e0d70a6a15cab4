/** A photo in a form. It is JSON, so that a draft can persist it at any stage. */
export interface DraftPhoto {
  id: string;
  /** The picker's temporary file, until it is compressed. */
  sourceUri?: string;
  /** The compressed file in the document directory. */
  path?: string;
  /** The media key, once uploaded. */
  key?: string;
  hasFailed?: boolean;
}

export type PhotoStage = "compressing" | "uploading" | "uploaded" | "failed";

export function getPhotoStage({ path, key, hasFailed }: DraftPhoto): PhotoStage {
  if (key) return "uploaded";
  if (hasFailed) return "failed";
  return path ? "uploading" : "compressing";
}

/** Returns the form value for the photos of an item that is being edited. */
export function toDraftPhotos(photoKeys: string[]): DraftPhoto[] {
  return photoKeys.map((key) => ({ id: key, key }));
}
