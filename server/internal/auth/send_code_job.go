package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"golang.org/x/crypto/bcrypt"

	"stickwise/server/internal/mail"
)

// SendCodeArgs names only the challenge, so that a job row holds neither a code nor an address.
type SendCodeArgs struct {
	ChallengeID uuid.UUID `json:"challengeId"`
}

// Kind implements river.JobArgs.
func (SendCodeArgs) Kind() string { return "send_sign_in_code" }

// InsertOpts allows the attempts that fit in codeLifetime: River retries after about 1, 16, 81 and 256 seconds.
func (SendCodeArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 5} }

// SendCodeWorker generates a code, adds its hash to the challenge and mails it.
type SendCodeWorker struct {
	river.WorkerDefaults[SendCodeArgs]
	Pool       *pgxpool.Pool
	Now        func() time.Time
	Sender     *mail.Sender
	BcryptCost int
}

// Work implements river.Worker.
func (w *SendCodeWorker) Work(ctx context.Context, job *river.Job[SendCodeArgs]) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), w.BcryptCost)
	if err != nil {
		return err
	}

	var email string
	err = w.Pool.QueryRow(ctx, `
		UPDATE sign_in_challenges SET code_hashes = array_append(code_hashes, $2) WHERE id = $1 AND expires_at > $3
		RETURNING email`,
		job.Args.ChallengeID, string(codeHash), w.Now()).Scan(&email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The challenge was answered or replaced, or has expired.
	}
	if err != nil {
		return err
	}
	return w.Sender.SendSignInCode(ctx, email, code, codeLifetime)
}
