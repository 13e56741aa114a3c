package api

// ErrUnauthorized reports a token that is missing, expired or revoked, or whose account is deleted.
var ErrUnauthorized = NewError(ErrorCodeUnauthorized, "bearer token is missing, expired or revoked")

// NewError returns an error that is sent to the client. Any other error is logged and sent as ErrorCodeInternal.
func NewError(code ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewFieldError returns an ErrorCodeInvalidRequest error for the dotted path field.
// An empty field stands for the whole value.
func NewFieldError(field, reason string) *Error {
	if field == "" {
		return NewError(ErrorCodeInvalidRequest, reason)
	}
	return &Error{Code: ErrorCodeInvalidRequest, Message: field + ": " + reason, Field: &field}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
