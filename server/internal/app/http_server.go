package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout      = 10 * time.Second
	idleTimeout            = 2 * time.Minute
	requestShutdownTimeout = 20 * time.Second
	maxHeaderBytes         = 64 << 10
)

// OpenListener binds config.ListenAddress. The caller closes the listener.
func OpenListener(ctx context.Context, config Config) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return nil, fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	return listener, nil
}

// serveHTTP serves until ctx is cancelled. It then calls closeStreams, since event streams never
// finish by themselves, and waits up to requestShutdownTimeout for the other requests.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, closeStreams func()) error {
	// ReadTimeout and WriteTimeout would cut off uploads and event streams, so each route sets its
	// own deadlines.
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn),
	}
	server.RegisterOnShutdown(closeStreams)

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	slog.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		slog.WarnContext(ctx, "closing connections with unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}
