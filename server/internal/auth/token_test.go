package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/auth"
	"wardwell/server/internal/domain"
)

const secret = "a-session-secret-that-is-only-for-tests"

var signer = auth.NewTokenSigner(secret, time.Now)

func buildClaims() jwt.MapClaims {
	return jwt.MapClaims{"jti": uuid.NewString(), "sub": uuid.NewString(), "exp": time.Now().Add(time.Hour).Unix()}
}

func TestParseTokenReturnsTheSignedSession(t *testing.T) {
	t.Parallel()
	expected := domain.NewSession(uuid.New(), domain.RoleUser, time.Now().UTC())
	token, err := signer.SignToken(expected)
	require.NoError(t, err)

	actual, err := signer.ParseToken(token)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseTokenRefusesAnyOtherSignature(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"unsigned":          {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
		"another algorithm": {jwt.SigningMethodHS512, []byte(secret)},
		"another secret":    {jwt.SigningMethodHS256, []byte("another-" + secret)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			token, err := jwt.NewWithClaims(testCase.method, buildClaims()).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = signer.ParseToken(token)

			assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
		})
	}
}

func TestParseTokenRequiresEveryClaim(t *testing.T) {
	t.Parallel()
	for claimName := range buildClaims() {
		t.Run(claimName, func(t *testing.T) {
			t.Parallel()
			claims := buildClaims()
			delete(claims, claimName)
			token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(secret))
			require.NoError(t, err)

			_, err = signer.ParseToken(token)

			assert.ErrorContains(t, err, claimName+" claim")
		})
	}
}
