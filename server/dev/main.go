// Command dev runs the server for development: with a local SMTP server, a fake store and CORS for the preview.
// Anyone who reaches its port can read every sign-in code, so it must never hold real accounts.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"stickwise/server/dev/devdb"
	"stickwise/server/dev/devserver"
	"stickwise/server/dev/mailbox"
)

func main() {
	isTemporary := flag.Bool("temporary-database", false, "use a new database, and drop it on SIGINT or SIGTERM")
	flag.Parse()
	if err := run(*isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if isTemporary {
		database, err := devdb.CreateTemporary(ctx)
		if err != nil {
			return err
		}
		serveError := serveAPI(ctx, database.URL)
		return errors.Join(serveError, database.Drop())
	}
	databaseURL, err := devdb.EnsureDatabase(ctx)
	if err != nil {
		return err
	}
	return serveAPI(ctx, databaseURL)
}

func serveAPI(ctx context.Context, databaseURL string) error {
	server, err := devserver.Start(ctx, devserver.Options{
		DatabaseURL: databaseURL,
		// Every interface, so that a phone on the same network reaches the server.
		ListenAddress: ":" + cmp.Or(os.Getenv("PORT"), "8080"),
		OnMessage:     printCode,
	})
	if err != nil {
		return err
	}
	fmt.Printf("Stickwise API listening on port %d\n", server.Port)
	return server.Wait()
}

// printCode writes to stderr, because scripts read the port from the only line on stdout.
func printCode(message mailbox.Message) error {
	_, err := fmt.Fprintf(os.Stderr, "Sign-in code for %s: %s\n", message.To, message.Code)
	return err
}
