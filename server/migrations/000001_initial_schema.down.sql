DROP TABLE purchases, composition_receipts, compositions, lesson_progress, practice_sessions,
    rate_limit_windows, sign_in_challenges, auth_sessions, users;
DROP TYPE lesson_state;
DROP FUNCTION notify_change, notify_revocation;
