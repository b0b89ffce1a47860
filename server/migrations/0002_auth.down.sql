DROP TABLE sign_in_codes, sign_in_requests, sessions;
DROP INDEX accounts_push_id_idx;
ALTER TABLE accounts DROP COLUMN successor_id;
