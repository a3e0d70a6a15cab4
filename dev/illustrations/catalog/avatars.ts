import { drawAvatar } from "../avatars";
import { defineImage, type Illustration } from "./illustration";

export const AVATAR_IMAGES: Record<string, Illustration> = {
  "avatar-lena": defineImage("lake", "dawn", drawAvatar, "long", ["#f6cfae", "#c9803f", "#2f8088"]),
  "avatar-jonas": defineImage("forest", "morning", drawAvatar, "short", ["#eec09a", "#6a4430", "#d9733a"], "beard", "beanie"),
  "avatar-marta": defineImage("coast", "day", drawAvatar, "bob", ["#e2ae84", "#2f2430", "#e8b040"], "glasses"),
  "avatar-camille": defineImage("lavender", "golden", drawAvatar, "bun", ["#f3c8a4", "#5a3828", "#3f5f9f"]),
  "avatar-sven": defineImage("fjord", "day", drawAvatar, "short", ["#f6cfae", "#d9ac5f", "#b83f3f"], "beard"),
  "avatar-amara": defineImage("beach", "sunset", drawAvatar, "curly", ["#9a6040", "#241a24", "#f2b84f"]),
  "avatar-piet": defineImage("polder", "day", drawAvatar, "short", ["#f0c4a4", "#c9c9cf", "#3f6f5a"], "glasses", "beard"),
  "avatar-giulia": defineImage("harbour", "golden", drawAvatar, "long", ["#e6b48a", "#3a2628", "#d8584a"]),
  "avatar-tomasz": defineImage("pass", "day", drawAvatar, "short", ["#f0c4a0", "#4a342f", "#4a5468"], "glasses"),
  "avatar-ingrid": defineImage("snow", "dawn", drawAvatar, "long", ["#f9d8bc", "#e8c878", "#8250df"], "beanie"),
  "avatar-rui": defineImage("beach", "day", drawAvatar, "curly", ["#cf9668", "#2f2226", "#2fa8b0"], "beard"),
  "avatar-fiona": defineImage("coast", "morning", drawAvatar, "curly", ["#f9d4b8", "#c4562c", "#3f6f5a"]),
  "avatar-matteo": defineImage("pass", "golden", drawAvatar, "short", ["#e2ae84", "#2f2430", "#3f7fd0"]),
  "avatar-freja": defineImage("lake", "day", drawAvatar, "bun", ["#f6cfae", "#dcb468", "#e8786a"], "glasses"),
  "avatar-yusuf": defineImage("badlands", "golden", drawAvatar, "short", ["#c48a5c", "#241a24", "#5f7f4f"], "beard"),
  "avatar-hanne": defineImage("autumn", "morning", drawAvatar, "bob", ["#f3c8a8", "#d9d9de", "#8a4f8f"]),
  "avatar-klara": defineImage("viaduct", "dawn", drawAvatar, "bob", ["#f6cfae", "#8a4a30", "#e0a030"], "beanie"),
  "avatar-owen": defineImage("forest", "day", drawAvatar, "short", ["#7f4c34", "#1f1820", "#e8684a"], "glasses"),
};
