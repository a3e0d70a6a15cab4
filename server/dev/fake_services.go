package main

import (
	"context"
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"

	"vanfolk/server/internal/identity/identitytest"
	"vanfolk/server/internal/mail/mailtest"
)

// fakeServices replace the external systems other than PostgreSQL. All listen on loopback.
type fakeServices struct {
	redis    *miniredis.Miniredis
	mailSink *mailtest.Sink
	issuer   *identitytest.FakeIssuer
}

func startFakeServices(ctx context.Context) (fakeServices, error) {
	redis, err := miniredis.Run()
	if err != nil {
		return fakeServices{}, fmt.Errorf("start miniredis: %w", err)
	}
	mailSink, err := mailtest.StartSink()
	if err != nil {
		redis.Close()
		return fakeServices{}, err
	}
	go expireKeys(ctx, redis)
	return fakeServices{redis: redis, mailSink: mailSink, issuer: identitytest.StartFakeIssuer()}, nil
}

func (f fakeServices) Close() {
	f.issuer.Close()
	f.mailSink.Close()
	f.redis.Close()
}

// expireKeys runs until ctx ends. miniredis expires keys only on FastForward.
func expireKeys(ctx context.Context, redis *miniredis.Miniredis) {
	for range time.Tick(time.Second) {
		if ctx.Err() != nil {
			return
		}
		redis.FastForward(time.Second)
	}
}
