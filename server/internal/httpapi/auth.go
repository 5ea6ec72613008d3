package httpapi

import (
	"context"

	"tallyvan/internal/middleware"
	"tallyvan/internal/openapi"
)

// Login implements POST /auth/login.
func (s *Server) Login(ctx context.Context, request openapi.LoginRequestObject) (openapi.LoginResponseObject, error) {
	tokens, err := s.Auth.Login(ctx, request.Body.Email, request.Body.Password, middleware.GetClientAddress(ctx))
	return openapi.Login200JSONResponse(tokens), err
}

// RefreshTokens implements POST /auth/refresh.
func (s *Server) RefreshTokens(ctx context.Context, request openapi.RefreshTokensRequestObject) (openapi.RefreshTokensResponseObject, error) {
	tokens, err := s.Auth.Refresh(ctx, request.Body.RefreshToken)
	return openapi.RefreshTokens200JSONResponse(tokens), err
}

// Logout implements POST /auth/logout.
func (s *Server) Logout(ctx context.Context, request openapi.LogoutRequestObject) (openapi.LogoutResponseObject, error) {
	return openapi.Logout204Response{}, s.Auth.Logout(ctx, request.Body.RefreshToken)
}
