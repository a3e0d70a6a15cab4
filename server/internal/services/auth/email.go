package auth

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
)

// RequestCode mails a sign-in code. It does not read the users table, so neither its result nor its
// duration reveals whether the address is registered. Earlier codes stay valid, as mail can be late.
func (s *Service) RequestCode(ctx context.Context, request api.SignInCodeRequest, clientIP string) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	code := generateCode()
	row := models.SignInCode{
		EmailHash: s.hasher.hashEmail(email),
		CodeHash:  s.hasher.hashCode(code),
		Language:  lo.FromPtrOr(request.Language, api.LanguageEn),
		ExpiresAt: s.DB.NowFunc().Add(codeLifetime),
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.SignInMailsPerIP, getClientNetwork(clientIP)); err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.SignInMailsPerAddress, row.EmailHash); err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return s.mailJob.Enqueue(ctx, signInMail{Email: email, Code: code, Language: row.Language, ExpiresAt: row.ExpiresAt})
}

// VerifyCode exchanges a code for a session and invalidates every code of that address.
func (s *Service) VerifyCode(ctx context.Context, request api.SignInCodeVerification, clientIP string) (api.Session, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	emailHash := s.hasher.hashEmail(email)
	if err := s.Limiter.CountRequest(ctx, ratelimit.SignInAttempts, emailHash+":"+getClientNetwork(clientIP)); err != nil {
		return api.Session{}, err
	}
	code, _ := ParseCode(request.Code)
	return s.signIn(ctx, func(tx *gorm.DB) (models.User, error) {
		consumed, err := consumeCode(tx, emailHash, s.hasher.hashCode(code))
		if err != nil {
			return models.User{}, err
		}
		newUser := models.NewUser()
		newUser.Email, newUser.Language = &email, consumed.Language
		return findOrCreateUser(tx, newUser, []string{emailHash})
	})
}

// consumeCode deletes before it compares, so that only one of two concurrent requests sees the row.
// Its error rolls the deletion back.
func consumeCode(tx *gorm.DB, emailHash, codeHash string) (models.SignInCode, error) {
	var deleted []models.SignInCode
	if err := tx.Clauses(clause.Returning{}).Delete(&deleted, "email_hash = ?", emailHash).Error; err != nil {
		return models.SignInCode{}, fmt.Errorf("delete sign-in codes: %w", err)
	}
	for _, row := range deleted {
		if row.CodeHash == codeHash && row.ExpiresAt.After(tx.NowFunc()) {
			return row, nil
		}
	}
	return models.SignInCode{}, problem.New(api.ProblemCodeInvalidSignInCode, "The code is wrong, expired or already used")
}

// getClientNetwork widens an IPv6 address to its /64 prefix, all of which one subscriber can use.
func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
