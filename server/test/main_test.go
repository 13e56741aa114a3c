// Package test exercises the server through HTTP, on real PostgreSQL and SMTP.
//
// The tests share one temporary database and run in sequence: any running instance can take a mail job,
// so a parallel test would receive another's code.
package test

import (
	"context"
	"log"
	"testing"

	"stickwise/server/dev/devdb"
)

var database devdb.Temporary

func TestMain(m *testing.M) {
	var err error
	if database, err = devdb.CreateTemporary(context.Background()); err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := database.Drop(); err != nil {
		log.Fatal(err)
	}
}
