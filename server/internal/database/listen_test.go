package database_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

// openThroughProxy opens direct's database through a TCP proxy. Each value of the channel is the server's side of one
// connection: closing it leaves the client's side open and unanswered, as a dropped NAT entry does.
func openThroughProxy(t *testing.T, direct *database.DB) (*database.DB, <-chan net.Conn) {
	target := direct.Pool().Config().ConnConfig
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	upstreams := make(chan net.Conn, 1000)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			context.AfterFunc(t.Context(), func() { _ = client.Close() })
			upstream, err := new(net.Dialer).DialContext(t.Context(), "tcp", net.JoinHostPort(target.Host, strconv.Itoa(int(target.Port))))
			if err != nil {
				return
			}
			context.AfterFunc(t.Context(), func() { _ = upstream.Close() })
			upstreams <- upstream
			go io.Copy(client, upstream) //nolint:errcheck // The copy ends when the test closes a side.
			go io.Copy(upstream, client) //nolint:errcheck // The copy ends when the test closes a side.
		}
	}()

	proxiedURL, err := url.Parse(target.ConnString())
	require.NoError(t, err)
	proxiedURL.Host = listener.Addr().String()
	db, err := database.Open(t.Context(), config.Database{URL: proxiedURL.String(), MaxConnections: 2}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db, upstreams
}

func TestSilentlyDroppedListenConnectionIsReestablished(t *testing.T) {
	t.Parallel()
	db, upstreams := openThroughProxy(t, dbtest.CreateIsolatedDB(t))
	db.SetListenerTimeout(time.Second)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	listenCount := 0

	db.Listen(ctx, func() {
		if listenCount++; listenCount == 2 {
			cancel()
		}
		for len(upstreams) > 0 {
			require.NoError(t, (<-upstreams).Close())
		}
	}, func(database.Notification) {})

	require.Equal(t, 2, listenCount)
}
