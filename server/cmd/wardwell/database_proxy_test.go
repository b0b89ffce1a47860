package main_test

import (
	"bytes"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/postgrestest"
)

// commitMessage ends the protocol message with which pgx commits a transaction.
var commitMessage = []byte("commit\x00")

// databaseProxy forwards one replica's connections to PostgreSQL, so that a test can cut them.
type databaseProxy struct {
	databaseURL string

	shouldDropCommitReply atomic.Bool
	mutex                 sync.Mutex
	connections           []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(config.User, config.Password),
		Host:   listener.Addr().String(),
		Path:   config.Database,
		// TLS would hide commitMessage.
		RawQuery: "sslmode=disable",
	}
	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	dialDatabase := func() (net.Conn, error) { return config.DialFunc(t.Context(), network, address) }
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client, dialDatabase)
		}
	}()
	return proxy
}

// dropCommitReply returns once PostgreSQL has committed a transaction whose result the replica will
// never receive.
func (p *databaseProxy) dropCommitReply(t *testing.T) {
	t.Helper()
	p.shouldDropCommitReply.Store(true)
	postgrestest.WaitUntil(t, func() bool { return !p.shouldDropCommitReply.Load() })
}

// cutConnections closes the open connections. New ones are still accepted.
func (p *databaseProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) forwardConnection(client net.Conn, dialDatabase func() (net.Conn, error)) {
	defer client.Close()
	database, err := dialDatabase()
	if err != nil {
		return
	}
	p.mutex.Lock()
	p.connections = append(p.connections, client)
	p.mutex.Unlock()

	var isCommitting atomic.Bool
	go func() {
		defer database.Close()
		_, _ = io.Copy(writerFunc(func(request []byte) (int, error) {
			isCommitting.Store(bytes.HasSuffix(request, commitMessage))
			return database.Write(request)
		}), client)
	}()
	_, _ = io.Copy(writerFunc(func(reply []byte) (int, error) {
		if isCommitting.Load() && p.shouldDropCommitReply.CompareAndSwap(true, false) {
			return len(reply), nil
		}
		return client.Write(reply)
	}), database)
}

type writerFunc func(data []byte) (int, error)

func (write writerFunc) Write(data []byte) (int, error) {
	return write(data)
}
