import { useMutation } from "@tanstack/react-query";
import { useMemo, useRef, useState, type ReactElement, type RefObject } from "react";
import { View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { disableMaintenanceNotice, GiftedChat, type MessageProps } from "react-native-gifted-chat";

import { spacing } from "@/constants/theme";
import { useChatClient } from "@/contexts/ChatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useBottomInset } from "@/hooks/useBottomInset";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import { hasOlderMessages } from "@/lib/chat/history";
import { buildTimeline, type TimelineMessage } from "@/lib/chat/timeline";

import { useOutboxEntries } from "../useOutboxEntries";
import { DaySeparator } from "./DaySeparator";
import { EmptyThread } from "./EmptyThread";
import { MessageBubble } from "./MessageBubble";
import { MessageComposer } from "./MessageComposer";
import { OlderMessagesButton } from "./OlderMessagesButton";
import { useMarkRead } from "./useMarkRead";

disableMaintenanceNotice();

const OWN_USER: TimelineMessage["user"] = { _id: "own" };

interface MessageThreadProps {
  conversation: Schemas["Conversation"];
  messages: Schemas["Message"][];
}

/** Passes primitives to the memoised bubble, because gifted-chat renders every row on each change. */
function renderMessage({
  currentMessage,
  nextMessage,
}: MessageProps<TimelineMessage>): ReactElement {
  const { _id, user, ...fields } = currentMessage;
  return <MessageBubble {...fields} id={_id} isLastOfGroup={nextMessage?.user?._id !== user._id} />;
}

export function MessageThread({ conversation, messages }: MessageThreadProps): ReactElement {
  const styles = useStyles();
  const client = useChatClient();
  const { playHaptic } = useServices();
  const { accountId } = useAccountScope();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlatList<TimelineMessage>>(null);
  // The header, the offline banner and the pinned listing together vary in height.
  const [topOffset, setTopOffset] = useState(0);

  const outboxEntries = useOutboxEntries(conversation.id);
  const timeline = useMemo(
    () => buildTimeline(messages, outboxEntries, accountId),
    [messages, outboxEntries, accountId],
  );
  const olderPage = useMutation({
    mutationFn: () => client.history.loadOlderMessages(conversation.id),
  });
  useMarkRead(conversation, messages);

  function sendMessage(body: string): void {
    client.sendMessage(conversation.id, body);
    playHaptic("impact");
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View
      style={[styles.thread, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setTopOffset(nativeEvent.layout.y)}
    >
      <GiftedChat<TimelineMessage>
        disableKeyboardProvider
        messages={timeline}
        user={OWN_USER}
        messagesContainerRef={listRef as RefObject<FlatList<TimelineMessage>>}
        messagesContainerStyle={styles.messages}
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: topOffset }}
        isDayAnimationEnabled={false}
        loadEarlierMessagesProps={{
          isAvailable: hasOlderMessages(messages),
          isLoading: olderPage.isPending,
          isInfiniteScrollEnabled: !olderPage.isError,
          onPress: () => olderPage.mutate(),
        }}
        listProps={{
          contentContainerStyle: styles.content,
          keyboardDismissMode: "on-drag",
          // The inverted list sets a style on this element to turn it upright.
          ListEmptyComponent: (
            <View style={styles.empty}>
              <EmptyThread conversation={conversation} onSend={sendMessage} />
            </View>
          ),
        }}
        renderMessage={renderMessage}
        renderDay={({ createdAt }) => <DaySeparator time={Number(createdAt)} />}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <OlderMessagesButton isLoading={isLoading} error={olderPage.error} onPress={onPress} />
        )}
        renderFooter={() => null}
        renderInputToolbar={() => (
          <MessageComposer conversation={conversation} onSend={sendMessage} />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thread: { flex: 1, backgroundColor: colors.surface },
  messages: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
  empty: { flexGrow: 1 },
}));
