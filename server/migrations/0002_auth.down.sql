DROP TABLE sign_in_codes, sign_in_requests, sessions;
ALTER TABLE accounts DROP COLUMN successor_id;
