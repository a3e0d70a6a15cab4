import explore from "@/assets/pins/explore.png";
import favourite from "@/assets/pins/favourite.png";
import park from "@/assets/pins/park.png";
import position from "@/assets/pins/position.png";
import sleep from "@/assets/pins/sleep.png";

/** Asset modules by style image name. `favourite` is a badge on a canvas of the pins' size. */
export const pinImages = { park, sleep, explore, position, favourite };
