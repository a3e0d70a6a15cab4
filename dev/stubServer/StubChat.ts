import { randomUUID } from "node:crypto";

import { WebSocketServer, type WebSocket } from "ws";

import type { Schemas } from "@/lib/api/types";

import { StubProblem } from "./StubProblem";
import type { StubServer } from "./StubServer";

type Message = Schemas["Message"];

/** The steps of a send before which a test can drop the sockets. */
export type SendStep = "commit" | "echo" | "ack";

/** An echo server that acks: it stores each message once and echoes it to every socket. */
export class StubChat {
  readonly conversations: Schemas["Conversation"][] = [];
  readonly messages: Message[] = [];
  /** Each entry refuses one send. */
  readonly refusals: StubProblem[] = [];
  shouldDropSockets: (step: SendStep) => boolean = () => false;
  private readonly socketServer = new WebSocketServer({ noServer: true });

  constructor(server: StubServer) {
    server.httpServer.on("upgrade", (request, stream, head) => {
      const account = server.accounts.findByAuthorization(request.headers.authorization);
      if (!account || server.mode !== "online") return void stream.destroy();
      this.socketServer.handleUpgrade(request, stream, head, (socket) => {
        socket.on("message", (data: Buffer) => {
          const frame = JSON.parse(data.toString()) as Schemas["ClientFrame"];
          if (frame.type === "ping") sendFrame(socket, { type: "pong" });
          else this.handleSend(socket, account.id, frame.data);
        });
      });
    });

    server.addRoute("GET /me/unread-counts", () => ({
      messageCount: this.conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
      notificationCount: 0,
    }));
    server.addRoute("GET /conversations", () => ({ items: this.conversations, nextCursor: null }));
    server.addRoute("GET /conversations/:id", ({ params }) => this.getConversation(params.id));
    server.addRoute("GET /conversations/:id/messages", ({ params, query }) =>
      this.listMessages(params.id, query),
    );
    server.addRoute("PUT /conversations/:id/read", ({ params }) => {
      this.getConversation(params.id).unreadCount = 0;
    });
  }

  get socketCount(): number {
    return this.socketServer.clients.size;
  }

  addConversation(fields: Partial<Schemas["Conversation"]> = {}): Schemas["Conversation"] {
    const conversation = {
      id: randomUUID(),
      otherMember: { id: randomUUID(), displayName: "Jonas" },
      lastMessageAt: new Date().toISOString(),
      unreadCount: 0,
      ...fields,
    };
    this.conversations.push(conversation);
    return conversation;
  }

  /** Stores and announces a message of the conversation's other member. */
  addIncomingMessage(conversation: Schemas["Conversation"], body: string): void {
    const input = { conversationId: conversation.id, body, clientId: randomUUID() };
    const data = this.storeMessage(conversation.otherMember?.id, input);
    conversation.unreadCount += 1;
    this.broadcastFrame({ type: "message:new", data });
  }

  storeMessage(senderId: string | undefined, input: Schemas["MessageInput"]): Message {
    const conversation = this.getConversation(input.conversationId);
    const sequence = (conversation.lastMessage?.sequence ?? 0) + 1;
    const createdAt = new Date().toISOString();
    conversation.lastMessage = { ...input, id: randomUUID(), senderId, sequence, createdAt };
    this.messages.push(conversation.lastMessage);
    return conversation.lastMessage;
  }

  broadcastFrame(frame: Schemas["ServerFrame"]): void {
    for (const socket of this.socketServer.clients) sendFrame(socket, frame);
  }

  dropSockets(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
  }

  private handleSend(socket: WebSocket, senderId: string, input: Schemas["MessageInput"]): void {
    const { clientId } = input;
    const problem = this.refusals.shift()?.body;
    if (problem) return sendFrame(socket, { type: "error", data: { clientId, problem } });
    if (this.shouldDropSockets("commit")) return this.dropSockets();

    const data =
      this.messages.find((message) => message.clientId === clientId) ??
      this.storeMessage(senderId, input);
    if (this.shouldDropSockets("echo")) return this.dropSockets();

    this.broadcastFrame({ type: "message:new", data });
    if (this.shouldDropSockets("ack")) return this.dropSockets();
    sendFrame(socket, { type: "ack", data: { clientId, id: data.id } });
  }

  private getConversation(id: string): Schemas["Conversation"] {
    const conversation = this.conversations.find((candidate) => candidate.id === id);
    if (!conversation) throw new StubProblem(404);
    return conversation;
  }

  private listMessages(id: string, query: Record<string, string>): Schemas["MessagePage"] {
    const { after, before } = query;
    const messages = this.messages.filter(({ conversationId }) => conversationId === id);
    const index = messages.findIndex((message) => message.id === (after ?? before));
    if (after && index < 0) throw new StubProblem(422);
    const matches = after
      ? messages.slice(index + 1)
      : messages.slice(0, before ? index : undefined).reverse();
    const items = matches.slice(0, Number(query.limit));
    return { items, nextCursor: items.length < matches.length ? "next" : null };
  }
}

function sendFrame(socket: WebSocket, frame: Schemas["ServerFrame"]): void {
  socket.send(JSON.stringify(frame));
}
