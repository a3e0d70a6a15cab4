import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RemoteImage } from "@/components/media/RemoteImage";
import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { getMediaKey } from "@/lib/api/media";
import type { Schemas } from "@/lib/api/types";

import { Icon } from "./Icon";
import { Text } from "./Text";

export type AvatarUser = Pick<Schemas["UserSummary"], "displayName" | "avatarUrl">;

interface AvatarProps {
  /** Undefined for a guest or a deleted member. */
  user: AvatarUser | undefined;
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial] = user?.displayName ?? "";
  return (
    <View
      aria-hidden
      style={[styles.avatar, !initial && styles.anonymous, { width: size, height: size }]}
    >
      {initial ? (
        <Text
          variant="bodyStrong"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="chipText" />
      )}
      {user?.avatarUrl ? (
        <RemoteImage
          mediaKey={getMediaKey(user.avatarUrl)}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  anonymous: { backgroundColor: colors.border },
}));
