CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text,
    -- A setting is NULL until it is first set, which tells a guest merge that it may fill it.
    latency_offset_ms integer,
    default_profile text,
    -- The last change number assigned to any of the user's records.
    change_number bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);

-- The latest code request of an address.
CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    -- One bcrypt hash per delivery attempt: a delivery that reported a failure may have arrived.
    code_hashes text[] NOT NULL DEFAULT '{}',
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_windows (
    subject text NOT NULL,
    rule text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject, rule)
);

CREATE TABLE practice_sessions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    lesson_id text NOT NULL,
    lesson_title text NOT NULL,
    profile text NOT NULL,
    tempo_pct integer NOT NULL,
    bpm integer NOT NULL,
    loop_bars integer[],
    started_at timestamptz NOT NULL,
    local_date date NOT NULL,
    duration_sec integer NOT NULL,
    accuracy double precision NOT NULL,
    counts jsonb NOT NULL,
    per_drum jsonb NOT NULL,
    PRIMARY KEY (id, user_id),
    UNIQUE (user_id, change_number)
);

-- In ascending order, so that greatest() merges two states.
CREATE TYPE lesson_state AS ENUM ('locked', 'unlocked', 'passed');

CREATE TABLE lesson_progress (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lesson_id text NOT NULL,
    change_number bigint NOT NULL,
    state lesson_state NOT NULL,
    best_accuracy double precision NOT NULL,
    best_stars integer NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (lesson_id, user_id),
    UNIQUE (user_id, change_number)
);

CREATE TABLE compositions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    -- The device that pushed this version. NULL after an unconditional deletion.
    device_id uuid,
    name text NOT NULL,
    bpm integer NOT NULL,
    time_sig text NOT NULL,
    bars integer NOT NULL,
    resolution text NOT NULL,
    cells jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (id, user_id),
    UNIQUE (user_id, change_number)
);

-- The result of each device's last push of a composition, kept so that a lost response can be repeated.
CREATE TABLE composition_receipts (
    user_id uuid NOT NULL,
    composition_id uuid NOT NULL,
    device_id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    base_updated_at timestamptz,
    is_superseded boolean NOT NULL,
    overwritten_versions jsonb NOT NULL,
    PRIMARY KEY (user_id, composition_id, device_id),
    FOREIGN KEY (composition_id, user_id) REFERENCES compositions (id, user_id) ON DELETE CASCADE
);

CREATE TABLE purchases (
    store text NOT NULL,
    id text NOT NULL,
    -- NULL after the account is deleted, which releases the purchase for Restore.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    product_id text NOT NULL,
    is_active boolean NOT NULL,
    is_sandbox boolean NOT NULL,
    -- NULL while the first payment is pending.
    expires_at timestamptz,
    -- The purchase that this one replaced in a plan change.
    replaced_id text,
    checked_at timestamptz NOT NULL,
    refresh_at timestamptz NOT NULL,
    PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (store, replaced_id) WHERE replaced_id IS NOT NULL;

-- Both triggers send the user's id on the channel that wakes that user's WebSockets on every instance.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('user_changes', NEW.id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER UPDATE OF change_number ON users
    FOR EACH ROW EXECUTE FUNCTION notify_change();

CREATE FUNCTION notify_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('user_changes', OLD.user_id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_revocation AFTER DELETE ON auth_sessions
    FOR EACH ROW EXECUTE FUNCTION notify_revocation();
