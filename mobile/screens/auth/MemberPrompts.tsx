import { useSelector } from "@legendapp/state/react";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/Sheet";
import { SuspendedNotice } from "@/components/ui/SuspendedNotice";
import { Text } from "@/components/ui/Text";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useAccount } from "@/hooks/useAccount";

import { SignInChoices } from "./SignInChoices";

/** Shows what stands between the user and a member action: sign-in, Profile setup or a suspension. */
export function MemberPrompts(): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const { memberPrompt$ } = useAppStores();
  const openSheet = useSelector(() => memberPrompt$.openSheet.get());
  const account = useAccount();
  const isSignedIn = account !== null;
  const needsProfile = account?.isProfileComplete === false;

  useEffect(() => {
    if (isSignedIn && openSheet === "signIn") memberPrompt$.openSheet.set(null);
    if (needsProfile) navigation.navigate("ProfileSetup");
  }, [isSignedIn, needsProfile, openSheet, memberPrompt$, navigation]);

  function cancelAction(): void {
    // Choosing email also closes the sheet, and that keeps the action.
    if (memberPrompt$.openSheet.peek()) memberPrompt$.set({ openSheet: null, actionId: null });
  }

  return (
    <>
      <Sheet
        title={t("prompt.title")}
        isOpen={openSheet === "signIn" && !isSignedIn}
        onClose={cancelAction}
      >
        <Text color="textSecondary">{t("prompt.message")}</Text>
        <SignInChoices />
      </Sheet>
      <Sheet
        title={t("prompt.suspendedTitle")}
        isOpen={openSheet === "suspension" && isSignedIn}
        onClose={cancelAction}
      >
        <SuspendedNotice />
      </Sheet>
    </>
  );
}
