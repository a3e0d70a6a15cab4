import { DEFAULT_POSITION } from "@dev/defaultPosition";

import { listBuilds } from "@/lib/api/builds";
import { readData } from "@/lib/api/client";
import { listEvents } from "@/lib/api/events";
import { listListings } from "@/lib/api/listings";
import { downloadMedia } from "@/lib/api/media";
import { listPlaces } from "@/lib/api/places";
import { getBoundsAround } from "@/lib/geo/bounds";

import { signInTestLogin, type Member } from "../../support/members";
import { uploadPhoto } from "../../support/photos";

// Each `find…Path` resolves to the deep link of a demo item that fills its screen well.

export async function findBuildPath(): Promise<string> {
  const { api } = await signInTestLogin("member");
  const { items } = await listBuilds(api, { sort: "most_answered" });
  return `/builds/${items.find((build) => build.acceptedAnswerId)!.id}`;
}

export async function findEventPath(): Promise<string> {
  const { items } = await listEvents((await signInTestLogin("member")).api, {});
  return `/events/${items.sort((first, second) => second.attendeeCount - first.attendeeCount)[0].id}`;
}

export async function findPlacePath(): Promise<string> {
  const { api } = await signInTestLogin("member");
  const bounds = getBoundsAround(DEFAULT_POSITION, 30_000);
  const { places } = (await listPlaces(api, { bounds, hasDetails: false }))!;
  return `/places/${places.sort((first, second) => second.reviewCount - first.reviewCount)[0].id}`;
}

export async function findListingPath(title = "Crafter self-build"): Promise<string> {
  const { items } = await listListings((await signInTestLogin("member")).api, { q: title });
  return `/listings/${items[0].id}`;
}

export async function findConversationPath(): Promise<string> {
  const { items } = await readData((await signInTestLogin("member")).api.GET("/conversations"));
  return `/conversations/${items.find(({ listingTitle }) => /roof fan/i.test(listingTitle ?? ""))!.id}`;
}

export async function findTripPath(): Promise<string> {
  const { items } = await readData((await signInTestLogin("member")).api.GET("/trips"));
  return `/trips/${items[0].id}`;
}

export async function findMemberPath(): Promise<string> {
  return `/members/${(await signInTestLogin("second-member")).user.id}`;
}

export async function downloadDemoPhotos(): Promise<Buffer[]> {
  const { api } = await signInTestLogin("member");
  const { items } = await listBuilds(api, { category: "solar", sort: "most_answered", limit: 2 });
  return Promise.all(
    items.map(async ({ coverKey }) => Buffer.from(await downloadMedia(api, coverKey))),
  );
}

export async function uploadDemoPhotos(member: Member): Promise<string[]> {
  return Promise.all((await downloadDemoPhotos()).map((photo) => uploadPhoto(member, photo)));
}
