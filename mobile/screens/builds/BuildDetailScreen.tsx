import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { DetailView } from "@/components/ui/DetailView";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { AvatarRowSkeleton } from "@/components/ui/Skeletons";
import { useBottomInset } from "@/hooks/useBottomInset";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { AnswerBar } from "./AnswerBar";
import { AnswerCard } from "./AnswerCard";
import { BuildHeaderActions } from "./BuildHeaderActions";
import { BuildPost } from "./BuildPost";
import { useBuildThread } from "./useBuildThread";

export function BuildDetailScreen({ route }: ScreenProps<"BuildDetail">): ReactElement {
  const { t } = useTranslation("builds");
  const thread = useBuildThread(route.params.id);
  const listRef = useRef<FlashListRef<Schemas["Answer"]>>(null);
  const bottomInset = useBottomInset();
  const { summary, data: detail } = thread;
  const isRemoved = hasErrorCode(thread.error, "not_found");
  const isAnswerable = detail?.status === "visible";

  return (
    <Screen>
      <ScreenHeader
        title={summary ? t(`categories.${summary.category}`) : t("detail.title")}
        actions={summary && !isRemoved && <BuildHeaderActions build={summary} />}
      />
      <DetailView query={thread} fallbackData={summary}>
        {(build) => (
          // The keyboard covers the bottom inset, which the answer bar already pads.
          <KeyboardAvoidingView
            key={build.id}
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.body}
          >
            <PagedList
              listRef={listRef}
              query={thread}
              isHeaderFullBleed
              header={<BuildPost build={build} detail={detail} />}
              renderItem={({ item }) => <AnswerCard answer={item} build={build} />}
              skeleton={<AvatarRowSkeleton />}
              empty={
                isAnswerable && (
                  <Notice
                    icon="chatbubbles-outline"
                    title={t("answers.empty.title")}
                    message={t("answers.empty.message")}
                  />
                )
              }
            />
            {isAnswerable && (
              <AnswerBar postId={build.id} onSent={() => listRef.current?.scrollToEnd()} />
            )}
          </KeyboardAvoidingView>
        )}
      </DetailView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
