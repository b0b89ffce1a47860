// Package postgres stores Wardwell's data in PostgreSQL and owns every transaction.
package postgres

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// The pool_max_conns and connect_timeout parameters of the database URL override these.
const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
)

// Store reads and writes Wardwell's data. It is safe for concurrent use.
type Store struct {
	pool   *pgxpool.Pool
	clock  func() time.Time
	outbox *outbox
}

// PoolOption changes the configuration of the connection pool, for example to set a tracer.
type PoolOption func(*pgxpool.Config)

// Open returns a Store for databaseURL that takes every timestamp from clock. It connects lazily.
func Open(ctx context.Context, databaseURL string, clock func() time.Time, options ...PoolOption) (*Store, error) {
	pool, err := openPool(ctx, databaseURL, options...)
	if err != nil {
		return nil, err
	}
	outbox, err := newOutbox(pool)
	if err != nil {
		pool.Close()
		return nil, err
	}
	return &Store{pool: pool, clock: clock, outbox: outbox}, nil
}

// Close waits for running queries and closes the connections.
func (s *Store) Close() {
	s.outbox.close()
	s.pool.Close()
}

// Now returns the clock's time as PostgreSQL stores it: in UTC, with microsecond precision.
func (s *Store) Now() time.Time {
	return s.clock().UTC().Truncate(time.Microsecond)
}

// Pool returns the connection pool, for libraries that run their own SQL.
func (s *Store) Pool() *pgxpool.Pool {
	return s.pool
}

func openPool(ctx context.Context, databaseURL string, options ...PoolOption) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns=") {
		config.MaxConns = defaultMaxConnections
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// JIT compilation takes longer than any of these queries runs.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = registerCodecs
	for _, applyOption := range options {
		applyOption(config)
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return pool, nil
}
