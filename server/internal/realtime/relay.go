package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueSize   = 4096
	subscribeTimeout = time.Second
	gapRetryInterval = time.Second
)

type eventKind string

const (
	eventFrame        eventKind = "frame"
	eventCloseSession eventKind = "close_session"
	eventCloseUser    eventKind = "close_user"
	// eventGap means that events were lost, so every socket may have missed a frame.
	eventGap eventKind = "gap"
)

type event struct {
	Kind    eventKind   `json:"kind"`
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
	// SessionID is the session that eventCloseSession closes, or the one that eventFrame skips.
	SessionID uuid.UUID       `json:"sessionId,omitzero"`
	Frame     json.RawMessage `json:"frame,omitempty"`
}

// eventBatch is the payload of one Redis message.
type eventBatch struct {
	ProcessID uuid.UUID `json:"processId"`
	Events    []event   `json:"events"`
}

// relay exchanges events with the other processes over one Redis pub/sub channel.
type relay struct {
	client    *redis.Client
	logger    *slog.Logger
	channel   string
	processID uuid.UUID
	outgoing  chan event
	// started is closed after the first subscription attempt, whatever its result.
	started       chan struct{}
	hasLostEvents atomic.Bool
}

func newRelay(client *redis.Client, logger *slog.Logger) *relay {
	return &relay{
		client: client,
		logger: logger,
		// Pub/sub ignores the database number, so the channel name has to carry it.
		channel:   fmt.Sprintf("vanfolk:%d:realtime", client.Options().DB),
		processID: uuid.New(),
		outgoing:  make(chan event, relayQueueSize),
		started:   make(chan struct{}),
	}
}

func (r *relay) enqueueEvent(e event) {
	select {
	case r.outgoing <- e:
	default:
		r.hasLostEvents.Store(true)
	}
}

// run passes other processes' events to applyEvent and publishes this one's until ctx ends.
func (r *relay) run(ctx context.Context, applyEvent func(event)) {
	subscription := r.client.Subscribe(ctx, r.channel)
	if _, err := subscription.ReceiveTimeout(ctx, subscribeTimeout); err != nil && ctx.Err() == nil {
		r.logger.WarnContext(ctx, "subscribe to realtime channel", "channel", r.channel, "error", err)
	}
	close(r.started)

	var publisher sync.WaitGroup
	defer publisher.Wait()
	publisher.Go(func() {
		r.publishEvents(ctx)
		_ = subscription.Close()
	})

	// go-redis reconnects by itself and reports each new subscription on this channel.
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			applyEvent(event{Kind: eventGap})
		case *redis.Message:
			for _, e := range r.decodeRemoteEvents(ctx, received.Payload) {
				applyEvent(e)
			}
		}
	}
}

func (r *relay) decodeRemoteEvents(ctx context.Context, payload string) []event {
	var batch eventBatch
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		r.logger.ErrorContext(ctx, "decode realtime events", "channel", r.channel, "error", err)
		return nil
	}
	if batch.ProcessID == r.processID {
		return nil
	}
	return batch.Events
}

func (r *relay) publishEvents(ctx context.Context) {
	ticker := time.NewTicker(gapRetryInterval)
	defer ticker.Stop()
	// A shutdown must not interrupt a batch that has left the queue.
	publishCtx := context.WithoutCancel(ctx)
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-r.outgoing:
			r.flushEvents(publishCtx, first)
		case <-ticker.C:
			r.flushEvents(publishCtx)
		}
	}
}

// flushEvents publishes events, followed by the queued ones. It also announces lost events, because
// a subscriber cannot detect a failed publish.
func (r *relay) flushEvents(ctx context.Context, events ...event) {
	for range len(r.outgoing) {
		events = append(events, <-r.outgoing)
	}
	if r.hasLostEvents.Swap(false) {
		events = append(events, event{Kind: eventGap})
	}
	if len(events) > 0 {
		r.publishBatch(ctx, events)
	}
}

func (r *relay) publishBatch(ctx context.Context, events []event) {
	payload, err := json.Marshal(eventBatch{ProcessID: r.processID, Events: events})
	if err == nil {
		err = r.client.Publish(ctx, r.channel, payload).Err()
	}
	if err != nil {
		r.hasLostEvents.Store(true)
		r.logger.WarnContext(ctx, "publish realtime events", "eventCount", len(events), "error", err)
	}
}
