package main

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

type commandResult struct {
	exitCode       int
	stdout, stderr string
}

func buildEnvironment(t *testing.T, db *database.DB) map[string]string {
	return map[string]string{
		"DATABASE_URL": db.Pool().Config().ConnString(), "DATABASE_MAX_CONNECTIONS": "6", "JWT_SECRET": strings.Repeat("s", 32),
		"LISTEN_ADDRESS": "127.0.0.1:0", "UPLOAD_DIRECTORY": t.TempDir(),
	}
}

func runCommand(t *testing.T, environment map[string]string, stdin string, arguments ...string) commandResult {
	var stdout, stderr bytes.Buffer
	exitCode := run(t.Context(), &invocation{
		arguments: arguments, environment: environment, stdin: strings.NewReader(stdin), stdout: &stdout, stderr: &stderr,
	})
	return commandResult{exitCode, strings.TrimSpace(stdout.String()), stderr.String()}
}

func TestCreatedMemberCanSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	environment := buildEnvironment(t, server.DB)
	require.Zero(t, runCommand(t, environment, "", "migrate").exitCode)

	orgID := runCommand(t, environment, "", "create-organisation", "--name", "Harbor", "--currency", "KWD", "--timezone", "Asia/Kuwait").stdout
	memberID := runCommand(t, environment, "a long password\r\n",
		"create-member", "--organisation", orgID, "--name", "Ana", "--email", "Ana@example.com", "--role", "owner").stdout

	tokens := server.Anonymous.Post("/auth/login", apitest.Object{"email": "ana@example.com", "password": "a long password"}).Expect(http.StatusOK)
	require.Subset(t, tokens, apitest.Object{"orgId": orgID, "memberId": memberID})
	organisation := server.NewClientWithToken(tokens.GetString("accessToken")).Get("/organisation").Expect(http.StatusOK)
	require.Subset(t, organisation, apitest.Object{"name": "Harbor", "currencyDigits": 3.0})
}

func TestBadInvocationExplainsItself(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	createMember := "create-member --name Ana --email ana@example.com --organisation "
	orgID := dbtest.CreateOrganisation(t, db).ID.String()

	for _, testCase := range []struct {
		commandLine, stdin string
		exitCode           int
		message            string
	}{
		{"", "", exitUsage, "Usage: tallyvan COMMAND"},
		{"--help", "", 0, "create-organisation"},
		{"create-member --help", "", 0, "owner, admin or technician"},
		{"migrate down", "", exitUsage, "expected 0 arguments"},
		{"create-organisation --name Harbor", "", exitUsage, "--currency is required"},
		{"create-organisation --name Harbor --currency USD --timezone Chicago", "", exitFailure, "such as America/Chicago"},
		{createMember + orgID + " --role owner", "", exitFailure, "password on standard input"},
		{createMember + orgID + " --role owner", "short", exitFailure, "at least 10 characters"},
		{createMember + orgID + " --role boss", dbtest.Password, exitFailure, "Role isn't valid"},
		{createMember + uuid.NewString() + " --role owner", dbtest.Password, exitFailure, "does not exist"},
	} {
		result := runCommand(t, buildEnvironment(t, db), testCase.stdin, strings.Fields(testCase.commandLine)...)

		require.Equal(t, testCase.exitCode, result.exitCode, testCase.commandLine)
		require.Contains(t, result.stderr, testCase.message)
		require.Empty(t, result.stdout)
	}
}

// readListenAddress returns the address in the next "listening" log record.
func readListenAddress(t *testing.T, log *bufio.Scanner) string {
	for log.Scan() {
		var record struct{ Msg, Address string }
		require.NoError(t, json.Unmarshal(log.Bytes(), &record), log.Text())
		if record.Msg == "listening" {
			return record.Address
		}
	}
	require.FailNow(t, "the log ended before the server was listening")
	return ""
}

func TestShutdownLetsAnOpenRequestFinish(t *testing.T) {
	t.Parallel()
	call := &invocation{arguments: []string{"serve"}, environment: buildEnvironment(t, dbtest.CreateIsolatedDB(t))}
	logReader, logWriter := io.Pipe()
	call.stderr = logWriter
	ctx, sendSignal := context.WithCancel(t.Context())
	defer sendSignal()
	exitCodes := make(chan int, 1)
	go func() {
		exitCodes <- run(ctx, call)
		_ = logWriter.Close()
	}()
	address := readListenAddress(t, bufio.NewScanner(logReader))
	go func() { _, _ = io.Copy(io.Discard, logReader) }()

	dialer := &net.Dialer{}
	connection, err := dialer.DialContext(t.Context(), "tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	responses, body := bufio.NewReader(connection), `{"refreshToken": "unknown"}`
	readStatus := func() int {
		response, err := http.ReadResponse(responses, nil)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		return response.StatusCode
	}
	fmt.Fprintf(connection, "POST /auth/logout HTTP/1.1\r\nHost: test\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n", len(body))
	require.Equal(t, http.StatusContinue, readStatus())

	sendSignal()
	require.Eventually(t, func() bool {
		probe, err := dialer.DialContext(t.Context(), "tcp", address)
		return err != nil || probe.Close() != nil
	}, time.Minute, 10*time.Millisecond)
	fmt.Fprint(connection, body)

	require.Equal(t, http.StatusNoContent, readStatus())
	require.Zero(t, <-exitCodes)
}
