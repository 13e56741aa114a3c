package auth

import (
	"context"
	"errors"
	"net/mail"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"stickwise/server/internal/account"
	"stickwise/server/internal/api"
)

const (
	codeLifetime    = 10 * time.Minute
	resendDelay     = 30 * time.Second
	maxCodeAttempts = 5
)

var (
	errCodeIncorrect        = api.NewError(api.ErrorCodeCodeIncorrect, "code does not match")
	errCodeExpired          = api.NewError(api.ErrorCodeCodeExpired, "email has no outstanding code")
	errCodeAttemptsExceeded = api.NewError(api.ErrorCodeCodeAttemptsExceeded, "code has no attempts left")
)

// SignIn is the result of a verified code.
type SignIn struct {
	Token string
	User  api.User
}

// RequestCode replaces the challenge of request.Email and queues its mail.
// It never reads the users table, so neither the reply nor its timing reveals whether an account exists.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest, clientAddress string) (api.CodeReceipt, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.CodeReceipt{}, err
	}
	if err := s.limitCodeRequest(ctx, email, clientAddress); err != nil {
		return api.CodeReceipt{}, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var challengeID uuid.UUID
		err := tx.QueryRow(ctx, `
			INSERT INTO sign_in_challenges (email, expires_at) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET id = DEFAULT, code_hashes = DEFAULT, attempt_count = DEFAULT, expires_at = $2
			RETURNING id`,
			email, s.Now().Add(codeLifetime)).Scan(&challengeID)
		if err != nil {
			return err
		}
		_, err = s.Jobs.InsertTx(ctx, tx, SendCodeArgs{ChallengeID: challengeID}, nil)
		return err
	})
	return api.CodeReceipt{ExpiresInSec: int(codeLifetime.Seconds()), ResendAfterSec: int(resendDelay.Seconds())}, err
}

// VerifyCode consumes a correct code, creates the account if needed, and issues a token.
func (s *Service) VerifyCode(ctx context.Context, request api.CodeVerification, clientAddress string) (SignIn, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return SignIn{}, err
	}
	if err := s.limitCodeVerification(ctx, clientAddress); err != nil {
		return SignIn{}, err
	}
	challengeID, err := s.attemptChallenge(ctx, email, request.Code)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The user's row is locked before the challenge's, in the same order as account deletion.
		userID, err := account.GetOrCreate(ctx, tx, email, s.Now())
		if err != nil {
			return err
		}
		if err := consumeChallenge(ctx, tx, challengeID); err != nil {
			return err
		}
		stored, err := account.Get(ctx, tx, userID)
		if err != nil {
			return err
		}
		signIn.User = stored.User
		signIn.Token, err = s.issueToken(ctx, tx, userID)
		return err
	})
	return signIn, err
}

// attemptChallenge returns the id of the challenge that code answers. The attempt is committed before the comparison,
// so that concurrent requests share maxCodeAttempts and bcrypt runs without holding a connection.
func (s *Service) attemptChallenge(ctx context.Context, email, code string) (uuid.UUID, error) {
	var challengeID uuid.UUID
	var attemptCount int
	var codeHashes []string
	err := s.Pool.QueryRow(ctx, `
		UPDATE sign_in_challenges SET attempt_count = attempt_count + 1 WHERE email = $1 AND expires_at > $2
		RETURNING id, attempt_count, code_hashes`,
		email, s.Now()).Scan(&challengeID, &attemptCount, &codeHashes)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, errCodeExpired
	}
	if err != nil {
		return uuid.Nil, err
	}
	if attemptCount > maxCodeAttempts {
		return uuid.Nil, errCodeAttemptsExceeded
	}
	isCorrect := slices.ContainsFunc(codeHashes, func(hash string) bool {
		return bcrypt.CompareHashAndPassword([]byte(hash), []byte(code)) == nil
	})
	if !isCorrect {
		return uuid.Nil, errCodeIncorrect
	}
	return challengeID, nil
}

// consumeChallenge succeeds for only one of several concurrent requests with a correct code.
func consumeChallenge(ctx context.Context, tx pgx.Tx, challengeID uuid.UUID) error {
	deletion, err := tx.Exec(ctx, `DELETE FROM sign_in_challenges WHERE id = $1`, challengeID)
	if err != nil {
		return err
	}
	if deletion.RowsAffected() == 0 {
		return errCodeExpired
	}
	return nil
}

// normalizeEmail converts input to lower case and accepts only a bare address with a dotted domain name.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(input)
	_, domain, _ := strings.Cut(email, "@")
	hasDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email || !hasDomainName {
		return "", api.NewFieldError("email", "expected one address of the form name@example.com")
	}
	return email, nil
}
