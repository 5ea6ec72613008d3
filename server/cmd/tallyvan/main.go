// Command tallyvan runs and administers the Tallyvan server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tallyvan/internal/config"
	"tallyvan/internal/database"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

var commands = []struct {
	name    string
	summary string
	run     func(context.Context, *invocation) error
}{
	{"serve", "serve the API, the website and background tasks", runServe},
	{"migrate", "bring the database schema up to date", runMigrate},
	{"create-organisation", "create an organisation and print its id", runCreateOrganisation},
	{"create-member", "create a member with the password on standard input and print their id", runCreateMember},
	{"import-clients", "add clients from a CSV or XLSX file", runImportClients},
	{"finish-restore", "prepare a restored database for serving", runFinishRestore},
}

// errUsage means that the usage text has been printed.
var errUsage = errors.New("invalid usage")

// invocation holds a command's inputs and outputs.
type invocation struct {
	arguments      []string
	environment    map[string]string
	stdin          io.Reader
	stdout, stderr io.Writer
	// flags is the set on which the command declares its flags before it calls parseFlags.
	flags *flag.FlagSet
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	os.Exit(run(ctx, &invocation{
		arguments: os.Args[1:], environment: env.ToMap(os.Environ()), stdin: os.Stdin, stdout: os.Stdout, stderr: os.Stderr,
	}))
}

func run(ctx context.Context, call *invocation) int {
	switch err := dispatch(ctx, call); {
	case err == nil, errors.Is(err, flag.ErrHelp):
		return 0
	case errors.Is(err, errUsage):
		return exitUsage
	default:
		fmt.Fprintln(call.stderr, "tallyvan:", err)
		return exitFailure
	}
}

func dispatch(ctx context.Context, call *invocation) error {
	name := ""
	if len(call.arguments) > 0 {
		name, call.arguments = call.arguments[0], call.arguments[1:]
	}
	for _, command := range commands {
		if command.name == name {
			call.flags = flag.NewFlagSet("tallyvan "+name, flag.ContinueOnError)
			call.flags.SetOutput(call.stderr)
			return command.run(ctx, call)
		}
	}
	fmt.Fprint(call.stderr, "Usage: tallyvan COMMAND [--help]\n\n")
	for _, command := range commands {
		fmt.Fprintf(call.stderr, "  %-20s %s\n", command.name, command.summary)
	}
	if name == "help" || name == "--help" || name == "-h" {
		return flag.ErrHelp
	}
	return errUsage
}

// parseFlags requires positionalCount arguments after the flags, and a value for each of requiredFlagNames.
func (call *invocation) parseFlags(positionalCount int, requiredFlagNames ...string) error {
	if err := call.flags.Parse(call.arguments); err != nil {
		return errors.Join(errUsage, err)
	}
	for _, name := range requiredFlagNames {
		if call.flags.Lookup(name).Value.String() == "" {
			return call.printUsage("flag --" + name + " is required")
		}
	}
	if call.flags.NArg() != positionalCount {
		return call.printUsage(fmt.Sprintf("expected %d arguments after the flags, got %d", positionalCount, call.flags.NArg()))
	}
	return nil
}

func (call *invocation) printUsage(problem string) error {
	fmt.Fprintln(call.stderr, problem)
	call.flags.Usage()
	return errUsage
}

// useDatabase opens the database for an administrative command, which needs no other setting.
func (call *invocation) useDatabase(ctx context.Context, action func(*database.DB) error) error {
	settings, err := config.LoadDatabase(call.environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings, slog.New(slog.NewTextHandler(call.stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err != nil {
		return err
	}
	defer db.Close()
	return action(db)
}
