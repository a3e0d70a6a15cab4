import auth from "./auth.json";
import builds from "./builds.json";
import common from "./common.json";
import countries from "./countries.json";
import errors from "./errors.json";
import events from "./events.json";
import market from "./market.json";
import messages from "./messages.json";
import moderation from "./moderation.json";
import navigation from "./navigation.json";
import notifications from "./notifications.json";
import offline from "./offline.json";
import places from "./places.json";
import profile from "./profile.json";
import settings from "./settings.json";
import sync from "./sync.json";
import trips from "./trips.json";

export default {
  auth,
  builds,
  common,
  countries,
  errors,
  events,
  market,
  messages,
  moderation,
  navigation,
  notifications,
  offline,
  places,
  profile,
  settings,
  sync,
  trips,
};
