-- account_id and issue_id are not foreign keys. Accounts and issues are never deleted, and the
-- checks would make every concurrent report of a hospital lock the same admin rows.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders an account's notifications, also when timestamps are equal.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    account_id      uuid NOT NULL,
    kind            text NOT NULL,
    -- NULL for an overdue summary.
    issue_id        uuid,
    issue_count     integer NOT NULL,
    -- True for staff and admins until the notification is acknowledged or the e-mail job has run.
    is_mail_pending boolean NOT NULL,
    created_at      timestamptz NOT NULL,
    acknowledged_at timestamptz
);

CREATE INDEX notifications_unacknowledged_idx ON notifications (account_id, sequence_number)
    WHERE acknowledged_at IS NULL;
CREATE INDEX notifications_mail_pending_idx ON notifications (account_id, created_at)
    WHERE is_mail_pending;

-- Every report looks up its hospital's admins.
CREATE INDEX accounts_admin_idx ON accounts (hospital_id) WHERE role = 'admin';

-- The due times that have already caused an alert.
CREATE TABLE overdue_alerts (
    issue_id uuid NOT NULL,
    due_at   timestamptz NOT NULL,
    PRIMARY KEY (issue_id, due_at)
);
