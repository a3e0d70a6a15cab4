import type { TestLoginName } from "@dev/devServerClient";

import {
  findBuildPath,
  findConversationPath,
  findEventPath,
  findListingPath,
  findMemberPath,
  findPlacePath,
  findTripPath,
} from "./demoData";

/** A screen that loads its content from the API. */
export interface DataScreen {
  name: string;
  /** Matches the path and query of the request for that content. */
  requestPattern: RegExp;
  /** The deep link that opens the screen, or that leads to it through `buttonNames`. */
  path: string | (() => Promise<string>);
  buttonNames?: string[];
  login?: TestLoginName;
  /** Scrolled to the top, if the content starts below the visible area. */
  scrollText?: string;
  /** The title of a list's empty state. A screen without one shows a single item. */
  emptyTitle?: string;
}

export const DATA_SCREENS: DataScreen[] = [
  { name: "builds", requestPattern: /^\/builds/, path: "/builds", emptyTitle: "No builds yet" },
  { name: "build", requestPattern: /^\/builds/, path: findBuildPath },
  { name: "events", requestPattern: /^\/events/, path: "/events", emptyTitle: "No events planned" },
  { name: "event", requestPattern: /^\/events/, path: findEventPath },
  {
    name: "attendees",
    requestPattern: /\/attendees/,
    path: findEventPath,
    buttonNames: ["See all"],
    emptyTitle: "Nobody is listed",
  },
  { name: "place", requestPattern: /^\/(places|favourites)/, path: findPlacePath },
  {
    name: "reviews",
    requestPattern: /\/reviews/,
    path: findPlacePath,
    buttonNames: ["Show all"],
    emptyTitle: "No reviews yet",
  },
  {
    name: "favourites",
    requestPattern: /^\/favourites/,
    path: "/profile",
    buttonNames: ["Favourites"],
    emptyTitle: "No favourites yet",
  },
  { name: "trips", requestPattern: /^\/trips/, path: "/trips", emptyTitle: "No trips yet" },
  { name: "trip", requestPattern: /^\/trips/, path: findTripPath },
  {
    name: "market",
    requestPattern: /^\/listings/,
    path: "/market",
    emptyTitle: "No vans for sale",
  },
  { name: "listing", requestPattern: /^\/listings/, path: findListingPath },
  {
    name: "conversations",
    requestPattern: /^\/conversations/,
    path: "/conversations",
    emptyTitle: "No conversations yet",
  },
  { name: "conversation", requestPattern: /^\/conversations/, path: findConversationPath },
  {
    name: "notifications",
    requestPattern: /^\/notifications/,
    path: "/profile",
    buttonNames: ["Notifications"],
    emptyTitle: "No notifications yet",
  },
  {
    name: "profile",
    requestPattern: /^\/builds/,
    path: "/profile",
    scrollText: "Settings",
    emptyTitle: "No posts yet",
  },
  { name: "member", requestPattern: /^\/users/, path: findMemberPath },
  {
    name: "blocked-members",
    requestPattern: /^\/blocks/,
    path: "/settings",
    buttonNames: ["Blocked members"],
    emptyTitle: "Nobody is blocked",
  },
  {
    name: "submissions",
    requestPattern: /^\/me\/submissions/,
    path: "/profile",
    buttonNames: ["My submissions"],
    emptyTitle: "Nothing submitted yet",
  },
  {
    name: "moderation",
    requestPattern: /^\/moderation/,
    path: "/profile",
    buttonNames: ["Moderation"],
    login: "moderator",
    emptyTitle: "All done",
  },
  {
    name: "moderation-log",
    requestPattern: /^\/moderation\/actions/,
    path: "/profile",
    buttonNames: ["Moderation", "Action log"],
    login: "moderator",
    emptyTitle: "No decisions yet",
  },
];
