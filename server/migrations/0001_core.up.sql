-- Optional text is stored as '', never as NULL.

CREATE TABLE hospitals (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    time_zone  text NOT NULL,
    created_at timestamptz NOT NULL
);

-- Each hospital numbers its issues from its own sequence. A counter row would stay locked until
-- commit and serialise the hospital's reports; a sequence only leaves a gap after a rollback.
CREATE FUNCTION get_issue_sequence_name(hospital_id uuid) RETURNS text
    LANGUAGE sql IMMUTABLE
    RETURN 'issue_number_' || replace(hospital_id::text, '-', '');

CREATE FUNCTION allocate_issue_number(hospital_id uuid) RETURNS bigint
    LANGUAGE sql
    RETURN nextval(get_issue_sequence_name(hospital_id)::regclass);

CREATE FUNCTION create_issue_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('CREATE SEQUENCE %I OWNED BY hospitals.id', get_issue_sequence_name(NEW.id));
    RETURN NULL;
END
$$;

CREATE TRIGGER create_issue_sequence AFTER INSERT ON hospitals
    FOR EACH ROW EXECUTE FUNCTION create_issue_sequence();

CREATE TABLE accounts (
    id                    uuid PRIMARY KEY,
    hospital_id           uuid REFERENCES hospitals,
    -- NULL until the owner of a staff record signs in, and after deletion.
    auth_subject          text UNIQUE,
    -- ASCII letters are in lower case.
    email                 text NOT NULL,
    display_name          text NOT NULL,
    role                  text NOT NULL CHECK (role IN ('user', 'staff', 'admin')),
    department            text NOT NULL DEFAULT '',
    skills                text[] NOT NULL DEFAULT '{}',
    available             boolean NOT NULL DEFAULT true,
    active                boolean NOT NULL DEFAULT true,
    locale                text NOT NULL DEFAULT 'en',
    notifications_enabled boolean NOT NULL DEFAULT true,
    push_id               text NOT NULL DEFAULT '',
    created_at            timestamptz NOT NULL,
    last_assigned_at      timestamptz,
    deleted_at            timestamptz,
    CONSTRAINT accounts_staff_has_hospital CHECK (role = 'user' OR hospital_id IS NOT NULL),
    CONSTRAINT accounts_deleted_is_inactive CHECK (deleted_at IS NULL OR NOT active)
);

CREATE INDEX accounts_staff_idx ON accounts (hospital_id, active) WHERE role <> 'user';
CREATE UNIQUE INDEX accounts_staff_email_key ON accounts (email, hospital_id)
    WHERE role <> 'user' AND deleted_at IS NULL;

CREATE TABLE areas (
    id          uuid PRIMARY KEY,
    hospital_id uuid NOT NULL REFERENCES hospitals,
    name        text NOT NULL,
    floor       text NOT NULL DEFAULT '',
    qr_token    text NOT NULL UNIQUE,
    active      boolean NOT NULL DEFAULT true,
    UNIQUE (id, hospital_id)
);

CREATE UNIQUE INDEX areas_name_floor_key ON areas (hospital_id, lower(name), lower(floor));

-- Splits text into lower-case words without Latin accents. The separators (ASCII, Latin-1 and
-- general punctuation, and the danda) are listed, because the built-in parser and character
-- classes depend on the database's locale, and some locales split Hindi words at vowel signs.
CREATE FUNCTION extract_search_words(content text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_remove(
        regexp_split_to_array(
            lower(regexp_replace(normalize(content, NFD), '[\u0300-\u036f\u200c\u200d]', '', 'g')),
            '[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u0964\u0965\u2000-\u206f]+'
        ),
        ''
    -- The cast truncates each word, since a tsvector limits the size of a lexeme.
    )::varchar(100)[]::text[];

CREATE TABLE issues (
    id                uuid PRIMARY KEY,
    hospital_id       uuid NOT NULL,
    issue_number      bigint NOT NULL,
    area_id           uuid NOT NULL,
    reporter_id       uuid NOT NULL REFERENCES accounts,
    assignee_id       uuid REFERENCES accounts,
    category          text NOT NULL
        CHECK (category IN ('cleaning', 'noise', 'maintenance', 'staff_shortage')),
    status            text NOT NULL CHECK (status IN (
        'new', 'assigned', 'in_progress', 'work_done', 'resolved', 'rejected', 'cancelled'
    )),
    version           integer NOT NULL DEFAULT 1,
    created_at        timestamptz NOT NULL,
    first_assigned_at timestamptz,
    assigned_at       timestamptz,
    work_done_at      timestamptz,
    resolved_at       timestamptz,
    -- NULL in a status without a time limit.
    due_at            timestamptz,
    -- True once any transition has happened after due_at.
    was_overdue       boolean NOT NULL DEFAULT false,
    description       text NOT NULL,
    room_label        text NOT NULL DEFAULT '',
    reject_reason     text NOT NULL DEFAULT '',
    search_words      tsvector NOT NULL GENERATED ALWAYS AS (
        array_to_tsvector(extract_search_words(description || ' ' || room_label))
    ) STORED,
    UNIQUE (issue_number, hospital_id),
    FOREIGN KEY (area_id, hospital_id) REFERENCES areas (id, hospital_id)
);

CREATE INDEX issues_hospital_idx ON issues (hospital_id, created_at, id)
    INCLUDE (category, area_id);
-- With status and due_at, the Inbox and the overdue filter skip other open issues in the index.
CREATE INDEX issues_open_idx ON issues (hospital_id, created_at, id, status, due_at)
    WHERE status IN ('new', 'assigned', 'in_progress', 'work_done');
CREATE INDEX issues_status_category_idx ON issues (hospital_id, status, category, created_at, id);
CREATE INDEX issues_reporter_idx ON issues (reporter_id, created_at, id);
-- The trailing columns let a rare combination of filters skip rows without reading the table.
CREATE INDEX issues_area_idx ON issues (area_id, created_at, id, status, category, assignee_id);
CREATE INDEX issues_assignee_idx ON issues (assignee_id, created_at, id, category)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX issues_assignee_status_idx ON issues (assignee_id, status, created_at, id)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX issues_open_task_idx ON issues (assignee_id) INCLUDE (due_at)
    WHERE status IN ('assigned', 'in_progress');
CREATE INDEX issues_due_idx ON issues (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX issues_first_assigned_idx ON issues (hospital_id, first_assigned_at)
    INCLUDE (created_at) WHERE first_assigned_at IS NOT NULL;
CREATE INDEX issues_resolved_idx ON issues (hospital_id, resolved_at)
    INCLUDE (created_at, was_overdue) WHERE resolved_at IS NOT NULL;
-- A short pending list bounds the delay of the write that has to merge it.
CREATE INDEX issues_search_idx ON issues USING gin (search_words)
    WITH (gin_pending_list_limit = 256);

CREATE TABLE updates (
    id                uuid PRIMARY KEY,
    -- Orders a timeline, also when timestamps are equal or the replicas' clocks differ.
    sequence_number   bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    issue_id          uuid NOT NULL REFERENCES issues,
    author_id         uuid NOT NULL REFERENCES accounts,
    author_role       text NOT NULL,
    kind              text NOT NULL CHECK (kind IN (
        'created', 'assigned', 'started', 'note', 'work_done', 'sent_back', 'resolved', 'rejected',
        'cancelled', 'category_changed'
    )),
    note              text NOT NULL DEFAULT '',
    assignee_id       uuid REFERENCES accounts,
    category          text NOT NULL DEFAULT '',
    previous_category text NOT NULL DEFAULT '',
    created_at        timestamptz NOT NULL
);

CREATE INDEX updates_issue_idx ON updates (issue_id, sequence_number);

CREATE TABLE media (
    id           uuid PRIMARY KEY,
    -- Not a foreign key: a report's photos are uploaded before its issue exists.
    issue_id     uuid NOT NULL,
    -- NULL for a report's own photos.
    update_id    uuid REFERENCES updates,
    owner_id     uuid NOT NULL REFERENCES accounts,
    type         text NOT NULL CHECK (type IN ('image', 'video')),
    content_type text NOT NULL,
    object_key   text NOT NULL UNIQUE,
    bytes        bigint NOT NULL,
    duration_sec integer,
    -- Order of attachment within the issue, from 1.
    position     integer,
    created_at   timestamptz NOT NULL,
    attached_at  timestamptz,
    removed_at   timestamptz,
    CONSTRAINT media_attached_has_position CHECK ((attached_at IS NULL) = (position IS NULL))
);

CREATE UNIQUE INDEX media_issue_key ON media (issue_id, position) WHERE attached_at IS NOT NULL;
CREATE INDEX media_unattached_idx ON media (owner_id, created_at) WHERE attached_at IS NULL;
